import { GERMAN_LOCALE, IRISH_LOCALE } from "../../../../dev/fakes/locales";
import { createQuantityFormatter } from "../../../core/quantityFormat";
import { formatStorageSize } from "./storageFormat";

test.each([
  [49_152, "49 kB"],
  [999_500, "1.0 MB"],
  [18_400_000, "18.4 MB"],
  [999_950_000, "1.00 GB"],
])("formats %d bytes as %s", (sizeBytes, expectedText) => {
  expect(formatStorageSize(sizeBytes, createQuantityFormatter(IRISH_LOCALE, "metric"))).toBe(expectedText);
});

test("uses the locale's decimal separator", () => {
  expect(formatStorageSize(18_400_000, createQuantityFormatter(GERMAN_LOCALE, "metric"))).toBe("18,4 MB");
});
