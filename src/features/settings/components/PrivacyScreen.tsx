import EyeOff from "lucide-react-native/icons/eye-off";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { IconParagraph } from "../../../components/IconParagraph";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenScrollView>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1}>
          {"Your rides\nare yours."}
        </AppText>
        <IconParagraph
          icon={EyeOff}
          title="No account, no ads"
          text="Tarmark has no server, no analytics and no crash reporting. We receive nothing from the app."
        />
        <IconParagraph
          icon={Smartphone}
          title="Stored on this phone"
          text="Rides and settings are left out of iCloud and Google backups. Deleting a ride erases it from Tarmark, and removing the app erases them all."
        />
        <IconParagraph
          icon={MapPin}
          title="Your location"
          text="It is used while the speedometer is showing or a ride is in progress, and saved only as part of a ride."
        />
        <IconParagraph
          icon={MapIcon}
          title="What Mapbox receives"
          text="Maps and thumbnails come from Mapbox. Your route is never sent, but Mapbox sees your IP address and the map area you load, which shows roughly where you rode. For billing it also gets an identifier, your phone model and its system version. Tarmark turns Mapbox’s optional telemetry off."
        />
        <IconParagraph
          icon={Share}
          title="Files you share"
          text="A GPX file or backup goes only where you send it. It isn’t encrypted, and holds exact places and times, including where you set off. Trim a ride first to leave out your home."
        />
      </ScreenScrollView>
    </Screen>
  );
}
