import { MAX_RIDE_NAME_LENGTH } from "../../../core/ride";
import { normalizeRideName } from "../../rides/core/rideName";

const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Epoch milliseconds, or NaN. A time without an offset is UTC, as GPX specifies. */
export function parseGpxTime(text: string): number {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return NaN;
  // Engines agree only on ECMAScript's own format, which has three fraction digits and a full offset.
  const [, date, time = "", fraction = "", offsetHours = "+00", offsetMinutes = "00"] = match;
  const milliseconds = fraction.padEnd(3, "0").slice(0, 3);
  return Date.parse(`${date}T${time.padEnd(8, ":00")}.${milliseconds}${offsetHours}:${offsetMinutes}`);
}

/** NaN for missing or blank text, which Number would read as 0. */
export function parseGpxNumber(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

/** One line of at most MAX_RIDE_NAME_LENGTH code points, or null for a blank name. */
export function normalizeGpxName(text: string): string | null {
  const singleLine = normalizeRideName(text);
  // A code point takes at most two UTF-16 units, so the rest of a very long name need not be split.
  const codePoints = [...singleLine.slice(0, 2 * MAX_RIDE_NAME_LENGTH)];
  return codePoints.slice(0, MAX_RIDE_NAME_LENGTH).join("").trimEnd() || null;
}
