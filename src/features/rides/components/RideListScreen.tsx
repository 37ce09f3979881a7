import { router } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useCallback, useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { MessageView } from "../../../components/MessageView";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import type { Ride } from "../../../core/ride";
import { useRecording } from "../../../hooks/useRecording";
import { importGpx } from "../../../services/gpx/importGpx";
import { selectIsRideOpen } from "../../../store/recordingStore";
import { GpxImportButton } from "../../gpx/components/GpxImportButton";
import { GpxImportSheet } from "../../gpx/components/GpxImportSheet";
import { useRideFileOperation } from "../../gpx/hooks/useRideFileOperation";
import { useRideList } from "../hooks/useRideList";
import { EmptyRideList } from "./EmptyRideList";
import { RideEditSheet, type RideEditStep } from "./RideEditSheet";
import { RideList } from "./RideList";
import { RideListSkeleton } from "./RideListSkeleton";

const SKELETON_CARD_COUNT = 7;

function navigateToRide(rideId: string): void {
  router.navigate(`/rides/${rideId}`);
}

export function RideListScreen(): ReactNode {
  const query = useRideList();
  const gpxImport = useRideFileOperation(importGpx);
  const isRideOpen = useRecording(selectIsRideOpen);
  const [editing, setEditing] = useState<{ ride: Ride; initialStep: RideEditStep } | null>(null);
  const startEditing = useCallback(
    (ride: Ride, initialStep: RideEditStep) => setEditing({ ride, initialStep }),
    [],
  );
  const isEmpty = query.data?.items.length === 0 && !isRideOpen;

  function renderBody(): ReactNode {
    if (query.isPending) return <RideListSkeleton cardCount={SKELETON_CARD_COUNT} />;
    if (query.isError && !query.isFetchNextPageError) {
      return (
        <MessageView
          icon={TriangleAlert}
          title="Your rides couldn’t be loaded"
          message="Nothing has been deleted. If it happens again, restart your phone."
        >
          <Button label="Try again" icon={RefreshCw} variant="primary" onPress={() => void query.refetch()} />
        </MessageView>
      );
    }
    if (isEmpty) return <EmptyRideList onImport={() => gpxImport.start()} />;
    return <RideList query={query} isRideOpen={isRideOpen} onOpen={navigateToRide} onEdit={startEditing} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title="Rides"
        action={
          query.data &&
          !isEmpty && <GpxImportButton isDisabled={isRideOpen} onPress={() => gpxImport.start()} />
        }
      />
      {renderBody()}
      {editing && <RideEditSheet {...editing} onClose={() => setEditing(null)} />}
      <GpxImportSheet operation={gpxImport} onOpenRide={navigateToRide} />
    </Screen>
  );
}
