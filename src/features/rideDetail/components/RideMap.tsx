import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useMemo, type ComponentProps, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import type { RideDetail } from "../../../services/rideDetail";
import { useTheme } from "../../../theme/ThemeScope";
import { MapPanel } from "../../map/components/MapPanel";
import { SpeedLegend } from "../../map/components/SpeedLegend";
import { buildMarkers, buildPlainSegments } from "../../map/core/overlay";
import { buildSpeedPalette, buildSpeedSegments } from "../../map/core/speedColors";

type RideMapProps = { detail: RideDetail } & Pick<
  ComponentProps<typeof MapPanel>,
  "cursorDistanceM" | "isInteractive" | "bottomInsetPt"
>;

/** The ride's route, coloured by speed if it has a top speed to scale the colours to. */
export function RideMap({ detail: { ride, route, stops }, ...panelProps }: RideMapProps): ReactNode {
  const { colors } = useTheme();
  const topSpeedMps = ride.maxSpeedMps ?? 0;
  const layers = useMemo(() => {
    const markers = buildMarkers(route, stops);
    const plainOverlay = { markers, segments: buildPlainSegments(route, colors.route) };
    if (topSpeedMps === 0) return { plainOverlay, overlay: plainOverlay };
    const palette = buildSpeedPalette(colors);
    return {
      plainOverlay,
      overlay: { markers, segments: buildSpeedSegments(route, palette, topSpeedMps) },
      legend: <SpeedLegend palette={palette} topSpeedMps={topSpeedMps} />,
    };
  }, [route, stops, topSpeedMps, colors]);

  if (route.length > 0) return <MapPanel route={route} {...layers} {...panelProps} />;
  return (
    <View className="flex-1 items-center justify-center gap-1 px-4">
      <Icon icon={MapPinOff} sizePt={36} color="textSecondary" />
      <AppText variant="subheading" className="mt-1">
        No route recorded
      </AppText>
      <AppText variant="caption" color="textSecondary" className="text-center">
        This ride ended before GPS found your position.
      </AppText>
    </View>
  );
}
