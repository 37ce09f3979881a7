import {
  describeMeasurement,
  joinMeasurement,
  type Measurement,
  type QuantityFormatter,
} from "../../../core/quantityFormat";
import type { ChartSeries } from "./chartSeries";
import type { ProfileSample } from "./rideProfile";
import { MISSING_VALUE_TEXT } from "./rideStatistics";

export interface ChartText {
  /** For screen readers. */
  summary: string;
  /** One per sample: "78.30 km · 74 km/h". */
  readouts: string[];
}

interface ChartTextOptions {
  title: string;
  series: ChartSeries;
  samples: readonly ProfileSample[];
  field: "speedMps" | "altM";
  formatValue: (siValue: number) => Measurement;
  formatDistance: QuantityFormatter["formatDistance"];
}

export function buildChartText({
  title,
  series,
  samples,
  field,
  formatValue,
  formatDistance,
}: ChartTextOptions): ChartText {
  function describeExtreme(value: number): string {
    const distanceM = samples.find((sample) => sample[field] === value)?.distanceM ?? 0;
    return `${describeMeasurement(formatValue(value))} at ${describeMeasurement(formatDistance(distanceM))}`;
  }

  const totalDistance = describeMeasurement(formatDistance(samples.at(-1)?.distanceM ?? 0));
  return {
    summary: `${title} chart over ${totalDistance}. Highest ${describeExtreme(series.maxValue)}. Lowest ${describeExtreme(series.minValue)}.`,
    readouts: samples.map((sample) => {
      const value = sample[field];
      const valueText = value === null ? MISSING_VALUE_TEXT : joinMeasurement(formatValue(value));
      return `${joinMeasurement(formatDistance(sample.distanceM))} · ${valueText}`;
    }),
  };
}
