import type { ReactNode } from "react";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useFormatter } from "../../../hooks/useFormatter";
import { FullMapLayout } from "../../map/components/MapLayout";
import { formatRidePeriod } from "../core/rideTimeText";
import { RideDetailLoader } from "./RideDetailLoader";
import { RideMap } from "./RideMap";

export function RideMapScreen(): ReactNode {
  const formatter = useFormatter();
  return (
    <RideDetailLoader title="Map">
      {(detail) => (
        <>
          <ScreenHeader title={detail.ride.name} subtitle={formatRidePeriod(detail.ride, formatter)} />
          <FullMapLayout>
            {(bottomInsetPt) => <RideMap detail={detail} isInteractive bottomInsetPt={bottomInsetPt} />}
          </FullMapLayout>
        </>
      )}
    </RideDetailLoader>
  );
}
