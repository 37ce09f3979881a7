import { storeRide } from "../../dev/samples/storeRide";
import { createTestContext } from "../../dev/testing/createTestContext";
import { loadRidePage } from "./rideList";

const JUNE_START_T = new Date(2026, 5).getTime();

/** Each ride is 1 km long, takes 60 s and has the same startedAt. */
async function createContextWithRides(rideCount: number) {
  const context = await createTestContext();
  for (let index = 0; index < rideCount; index += 1) {
    await storeRide(context, { startedAt: JUNE_START_T, distanceM: 1000, movingTimeS: 60 });
  }
  return context;
}

test("returns an empty page for an empty library", async () => {
  expect(await loadRidePage(await createTestContext(), null)).toEqual({
    rides: [],
    months: [],
    allTimeTotals: { rideCount: 0, distanceM: 0, movingTimeS: 0 },
    nextCursor: null,
  });
});

test("lists the newest ride first", async () => {
  const context = await createTestContext();
  await storeRide(context, { name: "Second", startedAt: 2000 });
  await storeRide(context, { name: "Third", startedAt: 3000 });
  await storeRide(context, { name: "First", startedAt: 1000 });

  const { rides } = await loadRidePage(context, null);

  expect(rides.map(({ ride }) => ride.name)).toEqual(["Third", "Second", "First"]);
});

test("returns each ride once when rides on two pages share startedAt", async () => {
  const context = await createContextWithRides(25);

  const firstPage = await loadRidePage(context, null);
  const secondPage = await loadRidePage(context, firstPage.nextCursor);

  const rideIds = [...firstPage.rides, ...secondPage.rides].map(({ ride }) => ride.id);
  expect([rideIds.length, new Set(rideIds).size, secondPage.nextCursor]).toEqual([25, 25, null]);
});

test("includes the rides of later pages in the totals", async () => {
  const page = await loadRidePage(await createContextWithRides(25), null);

  const expectedTotals = { rideCount: 25, distanceM: 25_000, movingTimeS: 1500 };
  expect(page).toMatchObject({ months: [expectedTotals], allTimeTotals: expectedTotals });
});

test("splits month totals at local midnight", async () => {
  const context = await createContextWithRides(2);
  await storeRide(context, { startedAt: JUNE_START_T - 1 });

  const { months } = await loadRidePage(context, null);

  expect(months.map((month) => month.rideCount)).toEqual([2, 1]);
});

test("leaves out the open ride", async () => {
  const context = await createContextWithRides(1);
  await storeRide(context, { name: "Open", startedAt: JUNE_START_T, status: "recording" });

  expect(await loadRidePage(context, null)).toMatchObject({
    rides: [{ ride: { name: "Coast road" } }],
    months: [{ rideCount: 1 }],
    allTimeTotals: { rideCount: 1 },
  });
});

test("returns the thumbnail route without reading track points", async () => {
  const context = await createContextWithRides(1);
  await context.database.execute("DROP TABLE trackPoints");

  const { rides } = await loadRidePage(context, null);

  expect(rides[0].thumbnailRoute[0][0]).toMatchObject({ lat: 46.5, lon: 11.5 });
});
