import type { Locale } from "../core/locale";
import { createQuantityFormatter, type QuantityFormatter } from "../core/quantityFormat";
import { createDateFormatter, type DateFormatter } from "../core/timeFormat";
import type { Units } from "../core/units";
import { useServices } from "./useServices";
import { useSettings } from "./useSettings";

export type Formatter = QuantityFormatter & DateFormatter;

/** Shared by all components, because each date format creates an Intl object. */
const formattersByLocale = new WeakMap<Locale, Record<Units, Formatter>>();

function getFormatter(locale: Locale, units: Units): Formatter {
  let formatters = formattersByLocale.get(locale);
  if (!formatters) {
    const dateFormatter = createDateFormatter(locale);
    formatters = {
      metric: { ...dateFormatter, ...createQuantityFormatter(locale, "metric") },
      imperial: { ...dateFormatter, ...createQuantityFormatter(locale, "imperial") },
    };
    formattersByLocale.set(locale, formatters);
  }
  return formatters[units];
}

/** Formats in the rider's units and the device's locale. */
export function useFormatter(): Formatter {
  const units = useSettings((settings) => settings.units);
  return getFormatter(useServices().locale, units);
}
