import type { Stop } from "../../../core/ride";
import { clipStops } from "./trimRules";

const STOP: Stop = { id: "stop", rideId: "ride", startT: 100, endT: 200, lat: 1, lon: 2, auto: true };
const CUT = { t: 150, lat: 3, lon: 4 };

test("moves a stop that began before the start cut to the cut", () => {
  expect(clipStops([STOP], CUT, null)).toEqual([{ ...STOP, startT: 150, lat: 3, lon: 4 }]);
});

test("ends a stop at the end cut", () => {
  expect(clipStops([STOP], null, CUT)).toEqual([{ ...STOP, endT: 150 }]);
});

test("drops a stop that ends at the start cut", () => {
  expect(clipStops([STOP], { ...CUT, t: 200 }, null)).toEqual([]);
});

test("drops a stop that begins at the end cut", () => {
  expect(clipStops([STOP], null, { ...CUT, t: 100 })).toEqual([]);
});
