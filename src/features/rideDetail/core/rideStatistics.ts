import { describeMeasurement, type Measurement, type QuantityFormatter } from "../../../core/quantityFormat";
import type { Ride } from "../../../core/ride";
import { describeDuration, formatDuration } from "../../../core/timeFormat";

export const MISSING_VALUE_TEXT = "—";

export interface Statistic {
  label: string;
  value: string;
  unit?: string;
  spokenValue: string;
}

type StatisticName =
  "distance" | "ridingTime" | "average" | "topSpeed" | "totalTime" | "stops" | "gain" | "loss";

function formatQuantity(
  label: string,
  siValue: number | null,
  format: (siValue: number) => Measurement,
): Statistic {
  if (siValue === null) return { label, value: MISSING_VALUE_TEXT, spokenValue: "not available" };
  const measurement = format(siValue);
  return {
    label,
    value: measurement.value,
    unit: measurement.unit,
    spokenValue: describeMeasurement(measurement),
  };
}

function formatTime(label: string, durationS: number): Statistic {
  return { label, value: formatDuration(durationS), spokenValue: describeDuration(durationS) };
}

export function formatRideStatistics(
  ride: Ride,
  formatter: QuantityFormatter,
): Record<StatisticName, Statistic> {
  const stopCount = formatter.formatNumber(ride.stopCount);
  return {
    distance: formatQuantity("Distance", ride.distanceM, formatter.formatDistance),
    ridingTime: formatTime("Riding time", ride.movingTimeS),
    average: formatQuantity("Average", ride.avgSpeedMps, formatter.formatSpeed),
    topSpeed: formatQuantity("Top speed", ride.maxSpeedMps, formatter.formatSpeed),
    totalTime: formatTime("Total time", ride.elapsedTimeS),
    stops: { label: "Stops", value: stopCount, spokenValue: stopCount },
    gain: formatQuantity("Elevation gain", ride.gainM, formatter.formatElevation),
    loss: formatQuantity("Elevation loss", ride.lossM, formatter.formatElevation),
  };
}
