import type { LucideIcon } from "lucide-react-native";
import BellOff from "lucide-react-native/icons/bell-off";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { Banner } from "../../../components/Banner";
import { useServices } from "../../../hooks/useServices";
import type { Services } from "../../../services/createServices";
import { requestForegroundAccess } from "../../../services/recording/locationAccess";
import { retryBackgroundTracking } from "../../../services/recording/locationTracking";
import type { SpeedometerWarning } from "../core/speedometerWarning";

interface WarningContent {
  icon: LucideIcon;
  title: string;
  message: string;
  runAction: (services: Services) => unknown;
}

function openAppSettings({ location }: Services): Promise<void> {
  return location.openSystemSettings("app");
}

const WARNINGS: Record<SpeedometerWarning, WarningContent> = {
  storageFailing: {
    icon: DatabaseZap,
    title: "This ride isn’t being saved",
    message: "Free up space, and keep Tarmark open.",
    runAction: ({ recorder }) => recorder.flush(),
  },
  locationNotRequested: {
    icon: MapPin,
    title: "Allow location",
    message: "Tarmark needs it to show your speed.",
    runAction: requestForegroundAccess,
  },
  locationDenied: {
    icon: MapPinOff,
    title: "Location is off for Tarmark",
    message: "Allow it in system settings to see your speed.",
    runAction: openAppSettings,
  },
  servicesOff: {
    icon: MapPinOff,
    title: "Location services are off",
    message: "Turn them on in system settings to see your speed.",
    runAction: ({ location }) => location.openSystemSettings("locationServices"),
  },
  approximateLocation: {
    icon: LocateOff,
    title: "Precise location is off",
    message: "Speed will be inaccurate, and no track is recorded.",
    runAction: openAppSettings,
  },
  backgroundDenied: {
    icon: Smartphone,
    title: "Records only while visible",
    message: "Set location to “Always” to record when locked.",
    runAction: openAppSettings,
  },
  backgroundFailed: {
    icon: Smartphone,
    title: "Records only while visible",
    message: "Background recording didn’t start. Tap to retry.",
    runAction: retryBackgroundTracking,
  },
  notificationsDenied: {
    icon: BellOff,
    title: "Notifications are off",
    message: "Allow them to see your ride on the lock screen.",
    runAction: openAppSettings,
  },
};

export function WarningBanner({
  warning,
  isTouchLocked,
}: {
  warning: SpeedometerWarning;
  isTouchLocked: boolean;
}): ReactNode {
  const services = useServices();
  const { runAction, ...content } = WARNINGS[warning];
  return <Banner {...content} onPress={isTouchLocked ? undefined : () => void runAction(services)} />;
}
