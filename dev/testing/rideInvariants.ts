import { computeDistanceM } from "../../src/core/geodesy";
import { readPoints, readStops } from "./recording";

function findExtreme(pickExtreme, values) {
  return values.length > 0 ? pickExtreme(...values) : null;
}

function sum(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Asserts that at most one ride is open, and that each stored ride agrees with its stored points and stops. */
export async function expectConsistentRides(services) {
  const rides = await services.database.getAll("SELECT * FROM rides");
  expect(rides.filter((ride) => ride.status !== "finished").length).toBeLessThanOrEqual(1);
  for (const ride of rides) {
    expectRideToMatchPoints(ride, await readPoints(services, ride.id));
    expectRideToMatchStops(ride, await readStops(services, ride.id));
  }
}

function expectRideToMatchPoints(ride, points) {
  const steps = points.slice(1).map((point, index) => [points[index], point]);
  const [lats, lons] = [points.map((point) => point.lat), points.map((point) => point.lon)];
  const stepDistancesM = steps.map(([from, to]) =>
    from.segment === to.segment ? computeDistanceM(from, to) : 0,
  );

  expect(points.every((point, index) => point.seq === index)).toBe(true);
  expect(steps.every(([from, to]) => to.t > from.t)).toBe(true);
  expect(ride).toMatchObject({
    pointCount: points.length,
    distanceM: expect.closeTo(sum(stepDistancesM), 3),
    minLat: findExtreme(Math.min, lats),
    maxLat: findExtreme(Math.max, lats),
    minLon: findExtreme(Math.min, lons),
    maxLon: findExtreme(Math.max, lons),
  });
}

function expectRideToMatchStops(ride, stops) {
  const endT = ride.endedAt ?? ride.startedAt + ride.elapsedTimeS * 1000;
  const stopDurationsS = stops.map((stop) => ((stop.endT ?? endT) - stop.startT) / 1000);
  const isPaused = ride.status === "paused" || ride.status === "autoPaused";

  expect(stops.filter((stop) => stop.endT === null)).toHaveLength(isPaused ? 1 : 0);
  // The comparison is false for NaN too.
  expect(
    [...stopDurationsS, ride.movingTimeS, ride.elapsedTimeS, ride.avgSpeedMps].every((value) => value >= 0),
  ).toBe(true);
  expect(ride).toMatchObject({
    stopCount: stops.length,
    movingTimeS: expect.closeTo((endT - ride.startedAt) / 1000 - sum(stopDurationsS), 3),
  });
}
