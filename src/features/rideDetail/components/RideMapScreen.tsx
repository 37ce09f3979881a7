import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatRidePeriod } from "../core/rideTimeText";
import { RideDetailLoader } from "./RideDetailLoader";
import { RideMap } from "./RideMap";

export function RideMapScreen(): ReactNode {
  const formatter = useFormatter();
  const bottomInsetPt = useSafeAreaInsets().bottom;
  return (
    <RideDetailLoader title="Map">
      {(detail) => (
        <>
          <ScreenHeader title={detail.ride.name} subtitle={formatRidePeriod(detail.ride, formatter)} />
          <View className="flex-1 border-t border-border bg-surface">
            <RideMap detail={detail} isInteractive bottomInsetPt={bottomInsetPt} />
          </View>
        </>
      )}
    </RideDetailLoader>
  );
}
