import { findNameError, normalizeRideName } from "./rideName";

test.each(["A", "a".repeat(60), "🏍".repeat(60), ` ${"a".repeat(60)} `])("accepts the name %j", (name) => {
  expect(findNameError(name)).toBeNull();
});

test.each(["", "   ", "\n\u0000"])("refuses the blank name %j", (name) => {
  expect(findNameError(name)).toBe("Enter a name for this ride.");
});

test("refuses 61 characters", () => {
  expect(findNameError("a".repeat(61))).toBe("Use 60 characters or fewer.");
});

test("turns pasted lines into one line", () => {
  expect(normalizeRideName(" Coast\r\n\troad ")).toBe("Coast road");
});
