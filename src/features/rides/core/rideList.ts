import type { Ride } from "../../../core/ride";
import type { Route } from "../../../core/route";

export interface RideTotals {
  rideCount: number;
  distanceM: number;
  movingTimeS: number;
}

/** Epoch milliseconds. startT is inside the range and endT is not. */
export interface TimeRange {
  startT: number;
  endT: number;
}

export type MonthTotals = TimeRange & RideTotals;

export interface ListedRide {
  ride: Ride;
  thumbnailRoute: Route;
}

/** The position of a ride in the list. Rides can share startedAt, so id completes the order. */
export type RideCursor = Pick<Ride, "startedAt" | "id">;

export interface RidePage {
  /** Newest first. */
  rides: ListedRide[];
  /** Each month that has a ride on this page, with totals that include its rides on other pages. */
  months: MonthTotals[];
  /** Only the first page has it. */
  allTimeTotals: RideTotals | null;
  nextCursor: RideCursor | null;
}

export type RideListItem =
  ({ type: "month"; key: string } & MonthTotals) | ({ type: "ride"; key: string } & ListedRide);

/** The calendar months of the given times in the device's time zone. The times must be newest first. */
export function listMonthRanges(times: readonly number[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const t of times) {
    if (t >= (ranges.at(-1)?.startT ?? Infinity)) continue;
    const date = new Date(t);
    ranges.push({
      startT: new Date(date.getFullYear(), date.getMonth()).getTime(),
      endT: new Date(date.getFullYear(), date.getMonth() + 1).getTime(),
    });
  }
  return ranges;
}

/** Puts one header before the rides of each month, also where a month spans pages. */
export function buildListItems(pages: readonly RidePage[]): RideListItem[] {
  const items: RideListItem[] = [];
  let monthStartT = Infinity;
  for (const { rides, months } of pages) {
    for (const listedRide of rides) {
      const { id, startedAt } = listedRide.ride;
      const month = months.find(({ startT }) => startT <= startedAt);
      if (month && month.startT < monthStartT) {
        monthStartT = month.startT;
        items.push({ type: "month", key: `month-${month.startT}`, ...month });
      }
      items.push({ type: "ride", key: id, ...listedRide });
    }
  }
  return items;
}
