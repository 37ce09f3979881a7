import type { Ride } from "../../../core/ride";
import type { DateFormatter } from "../../../core/timeFormat";

/** The time of t, after its day if that is not the day on which the ride started. */
export function formatTimeInRide(
  t: number,
  { startedAt }: Pick<Ride, "startedAt">,
  formatter: DateFormatter,
): string {
  const isStartDay = new Date(t).toDateString() === new Date(startedAt).toDateString();
  return isStartDay ? formatter.formatTime(t) : `${formatter.formatDay(t)} ${formatter.formatTime(t)}`;
}

/** "Sun, 21 Jun 2026 · 08:14 – 11:02" */
export function formatRidePeriod(
  ride: Pick<Ride, "startedAt" | "endedAt">,
  formatter: DateFormatter,
): string {
  const endText = formatTimeInRide(ride.endedAt ?? ride.startedAt, ride, formatter);
  return `${formatter.formatDate(ride.startedAt)} · ${formatter.formatTime(ride.startedAt)} – ${endText}`;
}
