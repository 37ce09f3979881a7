import type { ComponentType } from "react";
import type { Position } from "../core/geodesy";
import type { ThemeName } from "../theme/tokens";

/** A map or a snapshot that has not loaded by then counts as unavailable. */
export const MAP_LOAD_TIMEOUT_MS = 8000;

/** A north-up Web Mercator view. At zoom 0 the world is 512 pt wide. */
export interface MapViewport {
  center: Position;
  zoom: number;
  widthPt: number;
  heightPt: number;
}

/** A part of a segment in one colour, with at least 2 positions. */
export interface MapStroke {
  color: string;
  positions: Position[];
}

export interface MapMarker extends Position {
  kind: "start" | "end" | "stop";
}

/** What the app draws on a map. Later segments and markers cover earlier ones. */
export interface MapOverlay {
  segments: MapStroke[][];
  markers: MapMarker[];
}

export interface RouteMapViewProps {
  overlay: MapOverlay;
  viewport: MapViewport;
  /** Lets the rider pan and zoom away from viewport. */
  isInteractive: boolean;
  /** The height at the bottom edge that the provider's logo and attribution must stay above. */
  bottomInsetPt: number;
  /** A view may call both callbacks, either of them repeatedly, or neither. */
  onLoad: () => void;
  onError: () => void;
}

/** The map provider. It receives the viewport only: the overlay is drawn on the device. */
export interface RouteMap {
  /** Fills its parent, in the current theme. */
  MapView: ComponentType<RouteMapViewProps>;
  /** Resolves to a PNG of the map alone. Rejects if the map is unavailable or signal is aborted. */
  renderSnapshot: (viewport: MapViewport, themeName: ThemeName, signal?: AbortSignal) => Promise<Uint8Array>;
}
