import type { Locale } from "./locale";
import { formatCount } from "./quantityFormat";

/** Each function takes epoch milliseconds and formats them in the device's time zone. */
export interface DateFormatter {
  /** "08:14" */
  formatTime: (t: number) => string;
  /** "Sun 21 Jun" */
  formatDay: (t: number) => string;
  /** "Sun, 21 Jun 2026" */
  formatDate: (t: number) => string;
  /** "June 2026" */
  formatMonth: (t: number) => string;
  /** "21 Jun 2026, 08:14", the default name of a ride. */
  formatDateTime: (t: number) => string;
}

export function createDateFormatter(locale: Locale): DateFormatter {
  /** The Intl object is created on first use, because that is slow under Hermes. */
  function createFormat(options: Intl.DateTimeFormatOptions): (t: number) => string {
    let format: Intl.DateTimeFormat | undefined;
    // The ride list groups by Gregorian month, so its headers must use the same calendar.
    return (t) =>
      (format ??= new Intl.DateTimeFormat(locale.languageTag, { calendar: "gregory", ...options })).format(t);
  }

  const timeOptions: Intl.DateTimeFormatOptions = locale.uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };

  return {
    formatTime: createFormat(timeOptions),
    formatDay: createFormat({ weekday: "short", day: "numeric", month: "short" }),
    formatDate: createFormat({ weekday: "short", day: "numeric", month: "short", year: "numeric" }),
    formatMonth: createFormat({ month: "long", year: "numeric" }),
    formatDateTime: createFormat({ day: "numeric", month: "short", year: "numeric", ...timeOptions }),
  };
}

function splitDuration(durationS: number): { hours: number; minutes: number; seconds: number } {
  const wholeS = Math.floor(durationS);
  return { hours: Math.floor(wholeS / 3600), minutes: Math.floor(wholeS / 60) % 60, seconds: wholeS % 60 };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "34:12" below one hour, then "2:11:40". Hours keep counting past 24. */
export function formatDuration(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  if (hours === 0) return `${minutes}:${padToTwoDigits(seconds)}`;
  return `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`;
}

/** For screen readers, which read "34:12" as a time of day. */
export function describeDuration(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  if (hours === 0) return `${formatCount(minutes, "minute")} ${formatCount(seconds, "second")}`;
  return `${formatCount(hours, "hour")} ${formatCount(minutes, "minute")}`;
}
