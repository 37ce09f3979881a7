import type { Locale } from "../../src/core/locale";

export const BRITISH_LOCALE: Locale = {
  languageTag: "en-GB",
  regionCode: "GB",
  decimalSeparator: ".",
  groupingSeparator: ",",
  uses24HourClock: true,
};

/** English text with metric units: the default of tests and tools. */
export const IRISH_LOCALE: Locale = { ...BRITISH_LOCALE, languageTag: "en-IE", regionCode: "IE" };

export const GERMAN_LOCALE: Locale = {
  languageTag: "de-DE",
  regionCode: "DE",
  decimalSeparator: ",",
  groupingSeparator: ".",
  uses24HourClock: true,
};

export const PERSIAN_LOCALE: Locale = {
  languageTag: "fa-IR",
  regionCode: "IR",
  decimalSeparator: "٫",
  groupingSeparator: "٬",
  uses24HourClock: true,
};
