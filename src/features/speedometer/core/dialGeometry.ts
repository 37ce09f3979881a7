import { RADIANS_PER_DEGREE } from "../../../core/geodesy";
import type { Settings } from "../../../core/settings";

const SWEEP_DEGREES = 270;

/** Round numbers, 6 to 13 intervals per dial. */
const LABEL_STEPS: Record<Settings["dialMax"], number> = { 120: 20, 160: 20, 200: 20, 260: 20, 300: 50 };

export interface DialTick {
  speed: number;
  fraction: number;
  isLabelled: boolean;
}

/** Above dialMax the arc stays full. Both arguments are in the rider's speed unit. */
export function computeFillFraction(speed: number, dialMax: number): number {
  return Math.min(speed / dialMax, 1);
}

/** A labelled tick at each round number, and a plain one halfway between. */
export function createDialTicks(dialMax: Settings["dialMax"]): DialTick[] {
  const tickStep = LABEL_STEPS[dialMax] / 2;
  return Array.from({ length: dialMax / tickStep + 1 }, (_, index) => ({
    speed: index * tickStep,
    fraction: (index * tickStep) / dialMax,
    isLabelled: index % 2 === 0,
  }));
}

/** Clockwise from straight up: −135° at fraction 0 and 135° at fraction 1. */
export function getDialAngleDegrees(fraction: number): number {
  return (fraction - 0.5) * SWEEP_DEGREES;
}

/** Relative to the dial's centre, with y pointing down. */
export function getDialPoint(fraction: number, radius: number): { x: number; y: number } {
  const angle = getDialAngleDegrees(fraction) * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function createArcPath(radius: number): string {
  const start = getDialPoint(0, radius);
  const end = getDialPoint(1, radius);
  return `M${start.x} ${start.y}A${radius} ${radius} 0 1 1 ${end.x} ${end.y}`;
}

export function computeArcLength(radius: number): number {
  return radius * SWEEP_DEGREES * RADIANS_PER_DEGREE;
}
