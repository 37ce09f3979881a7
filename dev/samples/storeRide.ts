import type { Ride } from "../../src/core/ride";
import { saveRide } from "../../src/services/repositories/rideRepository";
import type { ServiceContext } from "../../src/services/serviceContext";
import { storeTrack } from "../../src/services/track/storeTrack";
import { generateTrackPages } from "./generateTrack";

/** Stores a ride of 60 points for a test. overrides replace the figures that follow from the points. */
export async function storeRide(
  context: ServiceContext,
  overrides: Partial<Omit<Ride, "id">> = {},
): Promise<Ride> {
  const track = { name: overrides.name ?? "Coast road", pages: generateTrackPages({ pointCount: 60 }) };
  const ride = { ...(await storeTrack(context, track)), ...overrides };
  await saveRide(context.database, ride);
  return ride;
}
