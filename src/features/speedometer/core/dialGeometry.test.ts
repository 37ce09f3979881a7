import { computeFillFraction, createDialTicks } from "./dialGeometry";

test("fills the dial in proportion to the speed", () => {
  expect(computeFillFraction(50, 200)).toBe(0.25);
});

test("keeps the dial full above its maximum", () => {
  expect(computeFillFraction(230, 200)).toBe(1);
});

test.each([
  [120, [0, 20, 40, 60, 80, 100, 120]],
  [300, [0, 50, 100, 150, 200, 250, 300]],
])("labels a dial of %d with round numbers", (dialMax, expectedLabels) => {
  const labelledTicks = createDialTicks(dialMax).filter((tick) => tick.isLabelled);

  expect(labelledTicks.map((tick) => tick.speed)).toEqual(expectedLabels);
});

test.each([120, 160, 200, 260, 300])("ends a dial of %d with a label at its maximum", (dialMax) => {
  expect(createDialTicks(dialMax).at(-1)).toEqual({ speed: dialMax, fraction: 1, isLabelled: true });
});
