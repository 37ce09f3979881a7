import { router } from "expo-router";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { useMemo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { Icon } from "../../../components/Icon";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useFormatter } from "../../../hooks/useFormatter";
import type { RideDetail } from "../../../services/rideDetail";
import { MapLayout } from "../../map/components/MapLayout";
import { formatRidePeriod } from "../core/rideTimeText";
import { useRideProfile } from "../hooks/useRideProfile";
import { ChartError } from "./ChartPlaceholder";
import { ProfileCard } from "./ProfileCard";
import { RideActions } from "./RideActions";
import { RideDetailLoader } from "./RideDetailLoader";
import { RideMap } from "./RideMap";
import { StatisticTiles } from "./StatisticTiles";
import { StopList } from "./StopList";

export function RideDetailScreen(): ReactNode {
  return (
    <RideDetailLoader title="Ride">
      {/* A trim changes pointCount, and the cursor and the scroll position then start again. */}
      {(detail) => <RideDetailContent key={detail.ride.pointCount} detail={detail} />}
    </RideDetailLoader>
  );
}

function RideDetailContent({ detail }: { detail: RideDetail }): ReactNode {
  const { ride, route, stops } = detail;
  const formatter = useFormatter();
  const { profile, isError, retry } = useRideProfile(ride);
  const sampleIndex = useSharedValue<number | null>(null);
  const distancesM = useMemo(() => profile?.samples.map((sample) => sample.distanceM) ?? [], [profile]);
  const cursorDistanceM = useDerivedValue(() => distancesM[sampleIndex.get() ?? distancesM.length] ?? null);

  return (
    <>
      <ScreenHeader title={ride.name} subtitle={formatRidePeriod(ride, formatter)} />
      <MapLayout
        map={
          <>
            <RideMap detail={detail} cursorDistanceM={cursorDistanceM} />
            {route.length > 0 && <FullScreenButton rideId={ride.id} />}
          </>
        }
      >
        <StatisticTiles ride={ride} />
        {isError ? (
          <ChartError onRetry={retry} />
        ) : (
          <>
            <ProfileCard kind="speed" profile={profile} sampleIndex={sampleIndex} />
            <ProfileCard kind="elevation" profile={profile} sampleIndex={sampleIndex} />
          </>
        )}
        <StopList ride={ride} stops={stops} />
        <RideActions ride={ride} />
      </MapLayout>
    </>
  );
}

function FullScreenButton({ rideId }: { rideId: string }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Open the map full screen"
      onPress={() => router.navigate(`/rides/${rideId}/map`)}
      className="absolute right-0 top-0 min-h-16 min-w-16 items-end pr-4 pt-2 active:opacity-60"
    >
      <View className="h-10 w-10 items-center justify-center rounded-full border border-border bg-background">
        <Icon icon={Maximize2} sizePt={18} />
      </View>
    </Pressable>
  );
}
