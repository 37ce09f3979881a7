import { computeDialLayout } from "./dialLayout";

test("shows the labels where the whole dial fits", () => {
  expect(computeDialLayout(320, { width: 320, height: 280 }).hasLabels).toBe(true);
});

test("drops the labels before the ring", () => {
  expect(computeDialLayout(320, { width: 320, height: 250 })).toMatchObject({
    hasLabels: false,
    viewBox: expect.any(Object),
  });
});

test("keeps the numeral's size when the ring does not fit", () => {
  expect(computeDialLayout(320, { width: 320, height: 180 })).toMatchObject({
    viewBox: null,
    numeralSizePt: expect.closeTo(131.84),
  });
});
