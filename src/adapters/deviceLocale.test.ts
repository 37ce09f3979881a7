import { getCalendars, getLocales } from "expo-localization";
import { getDeviceLocale } from "./deviceLocale";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

test("reads the first of the device's locales", () => {
  getLocales.mockReturnValue([
    { languageTag: "de-DE", regionCode: "AT", decimalSeparator: ",", digitGroupingSeparator: "." },
    { languageTag: "en-US", regionCode: "US", decimalSeparator: ".", digitGroupingSeparator: "," },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);

  expect(getDeviceLocale()).toEqual({
    languageTag: "de-DE",
    regionCode: "AT",
    decimalSeparator: ",",
    groupingSeparator: ".",
    uses24HourClock: false,
  });
});

test("uses defaults for values that the device does not report", () => {
  getLocales.mockReturnValue([
    { languageTag: "en", regionCode: null, decimalSeparator: null, digitGroupingSeparator: null },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);

  expect(getDeviceLocale()).toMatchObject({
    decimalSeparator: ".",
    groupingSeparator: ",",
    uses24HourClock: true,
  });
});
