/** The device's regional preferences. */
export interface Locale {
  /** A BCP 47 tag, such as "en-GB". */
  languageTag: string;
  /** An ISO 3166-1 alpha-2 code, such as "GB". */
  regionCode: string | null;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}
