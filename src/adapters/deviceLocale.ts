import { getCalendars, getLocales } from "expo-localization";
import type { Locale } from "../core/locale";

export function getDeviceLocale(): Locale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    decimalSeparator: locale.decimalSeparator ?? ".",
    groupingSeparator: locale.digitGroupingSeparator ?? ",",
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
