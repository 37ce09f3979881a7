import { useQuery } from "@tanstack/react-query";
import { Stack, useLocalSearchParams } from "expo-router";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Gauge from "lucide-react-native/icons/gauge";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import RouteOff from "lucide-react-native/icons/route-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MessageView } from "../../../components/MessageView";
import { Screen } from "../../../components/Screen";
import { navigateBack, navigateToSpeedometer, ScreenHeader } from "../../../components/ScreenHeader";
import { RIDES_QUERY_KEY } from "../../../hooks/useInvalidateRides";
import { useServices } from "../../../hooks/useServices";
import { findRideDetail, type RideDetail } from "../../../services/rideDetail";
import { MapLayout } from "../../map/components/MapLayout";

/** From iOS 26 a swipe anywhere goes back, which would compete with a drag on a chart or a map. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface RideDetailLoaderProps {
  /** The header's title until children replace it. */
  title: string;
  children: (detail: RideDetail) => ReactNode;
}

/** A screen about the finished ride that the route's id names, with the states in which there is none to show. */
export function RideDetailLoader({ title, children }: RideDetailLoaderProps): ReactNode {
  const services = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const {
    data: detail,
    isError,
    refetch,
  } = useQuery({
    queryKey: [RIDES_QUERY_KEY, "detail", id],
    queryFn: () => findRideDetail(services, id),
  });

  function renderPlaceholder(): ReactNode {
    if (detail) return <OpenRideMessage />;
    if (detail === null) return <MissingRideMessage />;
    return isError ? <ReadErrorMessage onRetry={() => void refetch()} /> : <LoadingSkeleton />;
  }

  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {detail?.ride.status === "finished" ? (
        children(detail)
      ) : (
        <>
          <ScreenHeader title={title} />
          {renderPlaceholder()}
        </>
      )}
    </Screen>
  );
}

function OpenRideMessage(): ReactNode {
  return (
    <MessageView
      icon={CircleDot}
      title="This ride isn’t finished yet"
      message="Stop it on the speedometer to see its map and charts."
    >
      <Button label="Go to speedometer" icon={Gauge} variant="primary" onPress={navigateToSpeedometer} />
    </MessageView>
  );
}

function MissingRideMessage(): ReactNode {
  return (
    <MessageView icon={RouteOff} title="This ride isn’t on this phone" message="It may have been deleted.">
      <Button label="Go back" variant="primary" onPress={navigateBack} />
    </MessageView>
  );
}

function ReadErrorMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <MessageView
      icon={TriangleAlert}
      title="This ride couldn’t be opened"
      message="Nothing has been lost. Try again, or restart Tarmark."
    >
      <Button label="Try again" icon={RotateCw} variant="primary" onPress={onRetry} />
    </MessageView>
  );
}

function LoadingSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading the ride" className="flex-1">
      <MapLayout map={null}>
        {[0, 1, 2, 3].map((rowIndex) => (
          <View key={rowIndex} className="flex-row gap-3">
            <SkeletonTile />
            <SkeletonTile />
          </View>
        ))}
      </MapLayout>
    </View>
  );
}

function SkeletonTile(): ReactNode {
  return (
    <Card className="flex-1 gap-3 p-4">
      <View className="h-2.5 w-1/2 rounded-full bg-dialTrack" />
      <View className="h-6 w-3/4 rounded-lg bg-dialTrack" />
    </Card>
  );
}
