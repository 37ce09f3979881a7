import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { memo, type ReactNode } from "react";
import { Image, StyleSheet, Text, View } from "react-native";
import { Icon } from "../../../components/Icon";
import type { Route } from "../../../core/route";
import { useTheme } from "../../../theme/ThemeScope";
import { MAP_DIMMING_OPACITY } from "../core/mapStyle";
import { useThumbnailUri } from "../hooks/useThumbnailUri";
import { fitDrawingViewport, RouteDrawing } from "./RouteDrawing";

interface RouteThumbnailProps {
  rideId: string;
  route: Route;
  sizePt: number;
}

/** The route over a cached map image, or alone until there is one. It holds no state, so a list can recycle it. */
export const RouteThumbnail = memo(function RouteThumbnail(props: RouteThumbnailProps): ReactNode {
  const { rideId, route, sizePt } = props;
  const themeName = useTheme().name;
  const size = { widthPt: sizePt, heightPt: sizePt };
  const hasRoute = route.length > 0;
  const uri = useThumbnailUri(
    hasRoute ? { rideId, themeName, viewport: fitDrawingViewport(route, size) } : null,
  );

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-2xl bg-background"
      style={{ width: sizePt, height: sizePt }}
    >
      {uri !== null && (
        <>
          {/* The key keeps a recycled row from showing the previous ride's image while this one decodes. */}
          <Image key={uri} testID="thumbnail-map" source={{ uri }} style={StyleSheet.absoluteFill} />
          <View className="absolute inset-0 bg-surface" style={{ opacity: MAP_DIMMING_OPACITY[themeName] }} />
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            className="absolute inset-x-0 bottom-0.5 text-center font-label text-[8px] leading-[10px] text-textSecondary"
          >
            © Mapbox © OSM
          </Text>
        </>
      )}
      <View>
        {hasRoute ? (
          <RouteDrawing route={route} {...size} />
        ) : (
          <Icon icon={MapPinOff} color="textSecondary" />
        )}
      </View>
      <View className="absolute inset-0 rounded-2xl border border-border" />
    </View>
  );
});
