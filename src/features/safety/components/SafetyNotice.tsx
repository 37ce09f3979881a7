import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { IconParagraph } from "../../../components/IconParagraph";

export function SafetyNotice(): ReactNode {
  return (
    <>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1}>
        Watch the road, not&nbsp;the&nbsp;phone.
      </AppText>
      <IconParagraph
        icon={TriangleAlert}
        title="Ride at your own risk"
        text="Start, stop and browse rides only while you are stopped. GPS speed can lag or be wrong."
      />
      <IconParagraph
        icon={MapPin}
        title="Location, for your speed"
        text="Tarmark asks for your location to show your speed. At your first Start it asks for “Always”, to record with the screen locked."
      />
      <IconParagraph
        icon={Lock}
        title="Your rides stay here"
        text="No account, no ads, no tracking. Only the maps use the internet."
      />
    </>
  );
}
