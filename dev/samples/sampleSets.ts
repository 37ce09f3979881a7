import type { TrackOptions } from "./generateTrack";

export interface SampleRide extends Omit<TrackOptions, "startT"> {
  /** Null stands for the default name. */
  name: string | null;
  daysAgo: number;
  /** Local time of day, as hours and minutes. */
  startTime: [number, number];
}

const DOLOMITES = { origin: { lat: 46.498, lon: 11.354 }, startAltM: 620 };
const COAST = { origin: { lat: 44.35, lon: 9.23 }, startAltM: 70, climbM: 180 };
const LAKE = { origin: { lat: 45.88, lon: 10.84 }, startAltM: 120 };
const TOWN = { origin: { lat: 46.07, lon: 11.12 }, startAltM: 200, climbM: 40, cruiseSpeedKmh: 48 };

// prettier-ignore
const TYPICAL_RIDES: SampleRide[] = [
  { name: "Over the pass", daysAgo: 1, startTime: [8, 14], ...DOLOMITES, pointCount: 7200, climbM: 1250, stopCount: 2 },
  { name: null, daysAgo: 4, startTime: [17, 42], ...TOWN, pointCount: 1030, intervalS: 2, headingDegrees: 330, turnDegrees: -70 },
  { name: "Coast road", daysAgo: 7, startTime: [9, 30], ...COAST, pointCount: 1180, intervalS: 5, headingDegrees: 125, stopCount: 1 },
  { name: "Lake loop", daysAgo: 14, startTime: [10, 2], ...LAKE, pointCount: 1900, intervalS: 5, turnDegrees: 350, stopCount: 3 },
  { name: "Back from the garage", daysAgo: 19, startTime: [16, 20], ...TOWN, pointCount: 560, intervalS: 2, headingDegrees: 190 },
  { name: "Forest roads", daysAgo: 28, startTime: [11, 5], ...DOLOMITES, pointCount: 950, intervalS: 5, cruiseSpeedKmh: 55, turnDegrees: 170, climbM: 540, stopCount: 1 },
  { name: "Coffee run", daysAgo: 35, startTime: [9, 48], ...LAKE, pointCount: 640, intervalS: 5, headingDegrees: 20, turnDegrees: 120, stopCount: 1 },
  { name: null, daysAgo: 44, startTime: [7, 55], ...TOWN, pointCount: 720, intervalS: 2, headingDegrees: 140, stopCount: 1 },
  { name: "Three valleys", daysAgo: 49, startTime: [8, 40], ...DOLOMITES, pointCount: 2100, intervalS: 5, turnDegrees: -300, climbM: 980, stopCount: 4 },
  { name: "Motorway home", daysAgo: 56, startTime: [18, 10], ...COAST, pointCount: 900, intervalS: 5, cruiseSpeedKmh: 110, headingDegrees: 15, stopCount: 1 },
  { name: "Vineyards at sunset", daysAgo: 62, startTime: [16, 35], ...LAKE, pointCount: 700, intervalS: 5, cruiseSpeedKmh: 60, headingDegrees: 250, turnDegrees: 200 },
  { name: "New tyres", daysAgo: 68, startTime: [14, 25], ...TOWN, pointCount: 480, intervalS: 5, turnDegrees: 330 },
];

// prettier-ignore
const EDGE_CASE_RIDES: SampleRide[] = [
  { name: "Sunday morning over five passes, the lake and the valley run", daysAgo: 1, startTime: [7, 30], ...DOLOMITES, pointCount: 900, intervalS: 5, climbM: 900, stopCount: 1 },
  { name: "Iron Butt", daysAgo: 3, startTime: [5, 0], origin: { lat: 39.74, lon: -104.99 }, startAltM: 1600, pointCount: 800, intervalS: 120, cruiseSpeedKmh: 100, climbM: 1400, stopCount: 6 },
  { name: "No points", daysAgo: 4, startTime: [12, 0], pointCount: 0 },
  { name: "One point", daysAgo: 5, startTime: [12, 30], pointCount: 1 },
  { name: "No altitude", daysAgo: 6, startTime: [15, 10], pointCount: 900, startAltM: null },
  { name: "Across the antimeridian", daysAgo: 7, startTime: [9, 0], origin: { lat: -16.82, lon: 179.95 }, startAltM: 60, pointCount: 900, cruiseSpeedKmh: 55, climbM: 80 },
];

// prettier-ignore
const LONG_RIDE: SampleRide = { name: "Thirty hours north", daysAgo: 2, startTime: [6, 0], ...DOLOMITES, pointCount: 108_000, cruiseSpeedKmh: 90, headingDegrees: 20, climbM: 1100, stopCount: 12 };

/** Small rides, one every other day: about eleven years for 2,000. */
export function createLibraryRides(rideCount: number): SampleRide[] {
  return Array.from({ length: rideCount }, (_, index) => ({
    name: `Ride ${rideCount - index}`,
    daysAgo: 1 + 2 * index,
    startTime: [7 + ((index * 5) % 12), (index * 17) % 60],
    pointCount: 16,
    intervalS: 60 + ((index * 37) % 240),
    headingDegrees: (index * 83) % 360,
    turnDegrees: ((index * 131) % 500) - 250,
  }));
}

export const SAMPLE_SETS = {
  typical: TYPICAL_RIDES,
  edgeCases: EDGE_CASE_RIDES,
  longRide: [LONG_RIDE],
  library: createLibraryRides(2000),
} satisfies Record<string, SampleRide[]>;
