import { useState } from "react";
import { UNIT_SYSTEMS } from "../../../core/units";
import { useSettings } from "../../../hooks/useSettings";
import type { TrimRange } from "../core/trimRules";

/** From this many kilometres or miles a step is a tenth of one. Below, it is a hundredth. */
const MIN_COARSE_STEP_DISTANCE = 5;

export type TrimEdge = "start" | "end";

export interface TrimSelection {
  totalDistanceM: number;
  stepM: number;
  /** The number of steps cut from each end. */
  stepCounts: Record<TrimEdge, number>;
  /** Leaves at least one step of the ride. */
  maxStepCounts: Record<TrimEdge, number>;
  range: TrimRange;
  hasCut: boolean;
  /** Limits stepCount to what edge can cut. */
  setStepCount: (edge: TrimEdge, stepCount: number) => void;
}

/** How much to cut from each end, in whole steps, so that a step stays as fine on a ride of any length. */
export function useTrimSelection(totalDistanceM: number): TrimSelection {
  const unitM = UNIT_SYSTEMS[useSettings((settings) => settings.units)].distance.siValue;
  const stepM = unitM / (totalDistanceM >= MIN_COARSE_STEP_DISTANCE * unitM ? 10 : 100);
  const [stepCounts, setStepCounts] = useState({ start: 0, end: 0 });
  const removableStepCount = Math.floor(totalDistanceM / stepM) - 1;
  const maxStepCounts = {
    start: removableStepCount - stepCounts.end,
    end: removableStepCount - stepCounts.start,
  };

  return {
    totalDistanceM,
    stepM,
    stepCounts,
    maxStepCounts,
    range: {
      startDistanceM: stepCounts.start * stepM,
      // Infinity, so that rounding cannot drop the last point of an end that is not cut.
      endDistanceM: stepCounts.end === 0 ? Infinity : totalDistanceM - stepCounts.end * stepM,
    },
    hasCut: stepCounts.start + stepCounts.end > 0,
    setStepCount: (edge, stepCount) =>
      setStepCounts((current) => ({
        ...current,
        [edge]: Math.max(0, Math.min(maxStepCounts[edge], stepCount)),
      })),
  };
}
