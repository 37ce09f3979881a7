import type { ReactNode } from "react";
import type { Route } from "../../../core/route";
import type { MapViewport } from "../../../ports/RouteMap";
import { useTheme } from "../../../theme/ThemeScope";
import { buildMarkers, buildPlainSegments } from "../core/overlay";
import { fitViewport, type Size } from "../core/viewport";
import { OverlayDrawing } from "./OverlayDrawing";

/** The bottom leaves room for a thumbnail's attribution. */
const PADDING = { topPt: 12, bottomPt: 16, horizontalPt: 12 };

/** The view that RouteDrawing shows, for a map image behind it. */
export function fitDrawingViewport(route: Route, size: Size): MapViewport {
  return fitViewport(route.flat(), size, PADDING);
}

/** A small plain polyline with a dot at each end, on a transparent background. */
export function RouteDrawing({ route, widthPt, heightPt }: { route: Route } & Size): ReactNode {
  const { colors } = useTheme();
  const overlay = { segments: buildPlainSegments(route, colors.route), markers: buildMarkers(route) };
  return (
    <OverlayDrawing isCompact overlay={overlay} viewport={fitDrawingViewport(route, { widthPt, heightPt })} />
  );
}
