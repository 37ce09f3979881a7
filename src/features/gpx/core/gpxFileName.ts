/** File systems allow 255 bytes. The rest is left for the extension and for what a receiving app appends. */
const MAX_BASE_NAME_BYTES = 200;

/** Reserved in file names or URIs, control characters, unpaired surrogates, and text direction overrides. */
const UNSAFE_CHARACTERS = /[/\\|:*?"<>%#\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
/** A leading dot hides a file. */
const LEADING_DOTS = /^\.+/;

export function createGpxFileName(rideName: string): string {
  const safeName = rideName
    .trim()
    .replace(UNSAFE_CHARACTERS, "_")
    .replace(LEADING_DOTS, (dots) => "_".repeat(dots.length));
  const codePoints = [...safeName];
  const encoder = new TextEncoder();
  while (encoder.encode(codePoints.join("")).length > MAX_BASE_NAME_BYTES) codePoints.pop();
  return `${codePoints.join("") || "Ride"}.gpx`;
}
