import type { OperationOptions } from "../core/operation";
import type { Ride, Stop } from "../core/ride";
import type { Route } from "../core/route";
import { createProfileBuilder, type ProfileSample } from "../features/rideDetail/core/rideProfile";
import { findRide } from "./repositories/rideRepository";
import { getMapRoute } from "./repositories/routeRepository";
import { listStops } from "./repositories/stopRepository";
import type { ServiceContext } from "./serviceContext";
import { readPagesWithProgress } from "./track/trackOperation";

export interface RideDetail {
  ride: Ride;
  route: Route;
  stops: Stop[];
}

/** Reads no track point, so it takes the same time for a ride of any length. Null if the ride does not exist. */
export async function findRideDetail(
  { database }: ServiceContext,
  rideId: string,
): Promise<RideDetail | null> {
  const [ride, route, stops] = await Promise.all([
    findRide(database, rideId),
    getMapRoute(database, rideId),
    listStops(database, rideId),
  ]);
  return ride && { ride, route, stops };
}

/** The samples of both charts, from one pass over the points in bounded memory. */
export async function loadRideProfile(
  { database }: ServiceContext,
  ride: Ride,
  options: OperationOptions = {},
): Promise<ProfileSample[]> {
  const builder = createProfileBuilder(ride);
  for await (const page of readPagesWithProgress(database, ride, options)) {
    for (const point of page) builder.addPoint(point);
  }
  return builder.finish();
}
