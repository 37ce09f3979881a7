import Lock from "lucide-react-native/icons/lock";
import Scissors from "lucide-react-native/icons/scissors";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { MessageView } from "../../../components/MessageView";
import { navigateBack, ScreenHeader } from "../../../components/ScreenHeader";
import type { RideDetail } from "../../../services/rideDetail";
import { RideDetailLoader } from "../../rideDetail/components/RideDetailLoader";
import { useTrimRestriction } from "../hooks/useTrimRestriction";
import { TrimEditor } from "./TrimEditor";

const TITLE = "Trim ride";

const RESTRICTION_MESSAGES = {
  rideOpen: {
    icon: Lock,
    title: "Finish your current ride first",
    message: "Rides can’t be trimmed while one is being recorded.",
  },
  tooShort: {
    icon: Scissors,
    title: "This ride is too short to trim",
    message: "Nothing would be left of it.",
  },
};

export function TrimScreen(): ReactNode {
  return <RideDetailLoader title={TITLE}>{(detail) => <TrimContent detail={detail} />}</RideDetailLoader>;
}

function TrimContent({ detail }: { detail: RideDetail }): ReactNode {
  const restriction = useTrimRestriction(detail.ride);
  if (restriction !== null) {
    return (
      <>
        <ScreenHeader title={TITLE} />
        <MessageView {...RESTRICTION_MESSAGES[restriction]}>
          <Button label="Go back" variant="primary" onPress={navigateBack} />
        </MessageView>
      </>
    );
  }
  return (
    <>
      <ScreenHeader title={TITLE} subtitle="Drag the handles to the part to keep" />
      <TrimEditor key={detail.ride.pointCount} detail={detail} />
    </>
  );
}
