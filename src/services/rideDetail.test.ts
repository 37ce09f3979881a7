import { createTestContext } from "../../dev/testing/createTestContext";
import { storeHillRide } from "../../dev/testing/hillRide";
import { CancellationError } from "../core/operation";
import { findRideDetail, loadRideProfile } from "./rideDetail";

test("finds the ride with its route and stops", async () => {
  const context = await createTestContext();
  const ride = await storeHillRide(context);

  const detail = await findRideDetail(context, ride.id);

  expect(detail.ride).toEqual(ride);
  expect(detail.route.at(-1).at(-1).distanceM).toBe(10_000);
  expect(detail.stops).toHaveLength(1);
});

test("reads no track point for the detail", async () => {
  const context = await createTestContext();
  const ride = await storeHillRide(context);
  const getAll = jest.spyOn(context.database, "getAll");

  await findRideDetail(context, ride.id);

  expect(getAll.mock.calls.join()).not.toContain("trackPoints");
});

test("finds no detail for an unknown id", async () => {
  expect(await findRideDetail(await createTestContext(), "unknown")).toBeNull();
});

test("builds the profile across pages of points", async () => {
  const context = await createTestContext();
  const ride = await storeHillRide(context, { legs: [{ durationS: 4500, speedKmh: 36, climbM: 300 }] });

  const samples = await loadRideProfile(context, ride);

  expect(samples.at(-1)).toEqual({
    seq: 4500,
    distanceM: expect.closeTo(45_000, 0),
    speedMps: 10,
    altM: expect.closeTo(800),
  });
});

test("stops reading the profile when its signal is aborted", async () => {
  const context = await createTestContext();
  const ride = await storeHillRide(context);

  await expect(loadRideProfile(context, ride, { signal: AbortSignal.abort() })).rejects.toThrow(
    CancellationError,
  );
});
