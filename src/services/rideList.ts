import { listMonthRanges, type RideCursor, type RidePage } from "../features/rides/core/rideList";
import { getAllTimeTotals, listFinishedRides, listMonthTotals } from "./repositories/rideListRepository";
import type { ServiceContext } from "./serviceContext";

const PAGE_RIDE_COUNT = 20;

/** The page of finished rides that follows cursor, or the first page for null. It reads no track point. */
export async function loadRidePage(
  { database }: ServiceContext,
  cursor: RideCursor | null,
): Promise<RidePage> {
  const rides = await listFinishedRides(database, cursor, PAGE_RIDE_COUNT);
  const months = await listMonthTotals(database, listMonthRanges(rides.map(({ ride }) => ride.startedAt)));
  const allTimeTotals = cursor === null ? await getAllTimeTotals(database) : null;
  const lastRide = rides[PAGE_RIDE_COUNT - 1]?.ride;
  const nextCursor = lastRide ? { startedAt: lastRide.startedAt, id: lastRide.id } : null;
  return { rides, months, allTimeTotals, nextCursor };
}
