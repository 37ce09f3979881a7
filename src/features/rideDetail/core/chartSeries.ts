import type { QuantityFormatter } from "../../../core/quantityFormat";
import { convertFromSi, type Unit, type UnitSystem } from "../../../core/units";
import type { ProfileSample } from "./rideProfile";

const STEP_MANTISSAS = [1, 2, 3, 4, 5];
const MAX_X_INTERVAL_COUNT = 4;
const MAX_Y_INTERVAL_COUNT = 3;
/** So that the noise of a flat road does not look like mountains. */
const MIN_ELEVATION_SPAN_M = 50;
const MIN_SPEED_SPAN_MPS = 5;
/** A shorter track has no distance to draw over. */
const MIN_CHART_DISTANCE_M = 1;

export interface ChartTick {
  fraction: number;
  label: string;
}

/** Positions are fractions of the plot, from its bottom left corner. */
export interface ChartSeries {
  /** One per sample. y is null where the sample has no value. */
  points: { x: number; y: number | null }[];
  xTicks: ChartTick[];
  yTicks: ChartTick[];
  /** In SI units. */
  minValue: number;
  maxValue: number;
}

export interface ChartFormat {
  unitSystem: UnitSystem;
  formatNumber: QuantityFormatter["formatNumber"];
}

/** The smallest round step with which at most maxIntervalCount intervals cover min to max. */
function computeTicks(
  min: number,
  max: number,
  maxIntervalCount: number,
): { values: number[]; digitCount: number } {
  for (let exponent = Math.floor(Math.log10((max - min) / maxIntervalCount)); ; exponent += 1) {
    for (const mantissa of STEP_MANTISSAS) {
      const step = mantissa * 10 ** exponent;
      const firstIndex = Math.floor(min / step);
      const intervalCount = Math.ceil(max / step) - firstIndex;
      if (intervalCount > maxIntervalCount) continue;
      const values = Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
      return { values, digitCount: Math.max(0, -exponent) };
    }
  }
}

function buildDistanceTicks(distanceM: number, { unitSystem, formatNumber }: ChartFormat): ChartTick[] {
  const distance = convertFromSi(distanceM, unitSystem.distance);
  const { values, digitCount } = computeTicks(0, distance, MAX_X_INTERVAL_COUNT);
  const visibleValues = values.filter((value) => value <= distance);
  return visibleValues.map((value, index) => {
    const number = formatNumber(value, value === 0 ? 0 : digitCount);
    const isLast = index === visibleValues.length - 1;
    return { fraction: value / distance, label: isLast ? `${number} ${unitSystem.distance.label}` : number };
  });
}

interface Quantity {
  getValue: (sample: ProfileSample) => number | null;
  unit: Unit;
  /** In SI units. Without axisStart the axis begins near the lowest value. */
  axisStart?: number;
  minSpan: number;
}

function buildSeries(
  samples: readonly ProfileSample[],
  quantity: Quantity,
  format: ChartFormat,
): ChartSeries | null {
  const { getValue, unit, axisStart, minSpan } = quantity;
  const distanceM = samples.at(-1)?.distanceM ?? 0;
  const values = samples.flatMap((sample) => getValue(sample) ?? []);
  if (distanceM < MIN_CHART_DISTANCE_M || values.length < 2) return null;

  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const lowerValue = axisStart ?? minValue;
  const upperValue = Math.max(maxValue, lowerValue + minSpan);
  const ticks = computeTicks(
    convertFromSi(lowerValue, unit),
    convertFromSi(upperValue, unit),
    MAX_Y_INTERVAL_COUNT,
  );
  const [axisMin, axisMax] = [Math.min(...ticks.values), Math.max(...ticks.values)];

  function getFraction(value: number): number {
    return (value - axisMin) / (axisMax - axisMin);
  }

  return {
    points: samples.map((sample) => {
      const value = getValue(sample);
      return {
        x: sample.distanceM / distanceM,
        y: value === null ? null : getFraction(convertFromSi(value, unit)),
      };
    }),
    xTicks: buildDistanceTicks(distanceM, format),
    yTicks: ticks.values.map((value) => ({
      fraction: getFraction(value),
      label: format.formatNumber(value, ticks.digitCount),
    })),
    minValue,
    maxValue,
  };
}

/** Null for a track without distance. */
export function buildSpeedSeries(samples: readonly ProfileSample[], format: ChartFormat): ChartSeries | null {
  const { speed: unit } = format.unitSystem;
  return buildSeries(
    samples,
    { getValue: (sample) => sample.speedMps, unit, axisStart: 0, minSpan: MIN_SPEED_SPAN_MPS },
    format,
  );
}

/** Null for a track without distance or without altitude. */
export function buildElevationSeries(
  samples: readonly ProfileSample[],
  format: ChartFormat,
): ChartSeries | null {
  const { elevation: unit } = format.unitSystem;
  return buildSeries(
    samples,
    { getValue: (sample) => sample.altM, unit, minSpan: MIN_ELEVATION_SPAN_M },
    format,
  );
}
