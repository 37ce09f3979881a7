import type { Position } from "./geodesy";

export interface RoutePoint extends Position {
  speedMps: number;
  /** Distance ridden from the start of the ride to this point. */
  distanceM: number;
}

/** A simplified track with a bounded number of points: one array per segment, none of them empty. */
export type Route = RoutePoint[][];

export interface RideRoutes {
  /** Detailed enough for the full-screen map. */
  mapRoute: Route;
  /** Detailed enough for a row of the ride list. */
  thumbnailRoute: Route;
}
