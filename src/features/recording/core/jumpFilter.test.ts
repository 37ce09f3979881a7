import { createFix, movePosition } from "../../../../dev/drives/buildDrive";
import { createJumpFilter } from "./jumpFilter";

/** Filters one fix per second, each at the given distance north of the same origin. */
function filterOffsets(offsetsM) {
  return offsetsM
    .map((offsetM, index) => movePosition(createFix({ t: index * 1000 }), offsetM, 0))
    .flatMap(createJumpFilter());
}

test("accepts a fix that implies 119 m/s", () => {
  expect(filterOffsets([0, 119])).toHaveLength(2);
});

test("drops a fix that implies 121 m/s", () => {
  expect(filterOffsets([0, 121])).toHaveLength(1);
});

test("relocates after 3 dropped fixes that agree", () => {
  expect(filterOffsets([0, 5000, 5010, 5020]).map((fix) => fix.isRelocation)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test("does not relocate to dropped fixes that disagree", () => {
  expect(filterOffsets([0, 5000, 9000, 5000])).toHaveLength(1);
});
