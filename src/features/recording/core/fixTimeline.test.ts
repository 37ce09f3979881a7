import { createFix } from "../../../../dev/drives/buildDrive";
import { createFixTimeline } from "./fixTimeline";

/** Each delivery is [system time, fix time], in seconds. Returns the aligned times and the final time. */
function alignDeliveries(deliveries, latitudes = []) {
  let systemTimeMs = 0;
  const timeline = createFixTimeline(() => systemTimeMs);
  const fixes = deliveries.flatMap(([systemTimeS, fixTimeS], index) => {
    systemTimeMs = systemTimeS * 1000;
    return timeline.alignFix(createFix({ t: fixTimeS * 1000, lat: latitudes[index] ?? 46 }));
  });
  return { timesS: fixes.map((fix) => fix.t / 1000), endTimeS: timeline.getTimeMs() / 1000 };
}

function pairTimes(systemTimesS, fixTimesS) {
  return systemTimesS.map((systemTimeS, index) => [systemTimeS, fixTimesS[index]]);
}

test("drops duplicate and out-of-order fixes", () => {
  expect(alignDeliveries(pairTimes([1, 2, 2, 2, 3], [1, 2, 2, 1, 3])).timesS).toEqual([1, 2, 3]);
});

test("keeps the timestamps of a late batch", () => {
  expect(alignDeliveries(pairTimes([30, 30, 30, 30], [1, 2, 3, 4])).timesS).toEqual([1, 2, 3, 4]);
});

test("continues when both clocks step back", () => {
  const timesS = [4000, 401, 402, 403, 404];

  expect(alignDeliveries(pairTimes(timesS, timesS))).toEqual({
    timesS: [4000, 4001, 4002, 4003, 4004],
    endTimeS: 4004,
  });
});

test("continues when only the GPS clock steps back", () => {
  const deliveries = pairTimes([4000, 4001, 4002, 4003], [4000, 1, 2, 3]);

  expect(alignDeliveries(deliveries)).toEqual({ timesS: [4000, 4001, 4002, 4003], endTimeS: 4003 });
});

test("continues when only the system clock steps back", () => {
  const deliveries = pairTimes([4000, 401, 402, 403], [4000, 4001, 4002, 4003]);

  expect(alignDeliveries(deliveries)).toEqual({ timesS: [4000, 4001, 4002, 4003], endTimeS: 4003 });
});

test("drops a single fix from the future", () => {
  expect(alignDeliveries(pairTimes([1, 2, 3], [1, 9000, 3])).timesS).toEqual([1, 3]);
});

test("catches up with a system clock that runs ahead", () => {
  expect(alignDeliveries(pairTimes([31, 32, 33, 34], [1, 2, 3, 4])).timesS).toEqual([1, 2, 33, 34]);
});

test("drops old fixes that are far from the last position", () => {
  const deliveries = pairTimes([4000, 4001, 4001, 4001], [4000, 1, 2, 3]);

  expect(alignDeliveries(deliveries, [47, 46, 46, 46]).timesS).toEqual([4000]);
});
