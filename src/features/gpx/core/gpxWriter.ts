import type { Ride, TrackPoint } from "../../../core/ride";
import { MS_PER_MINUTE, MS_PER_S } from "../../../core/units";

/** Seven fraction digits of a degree are about 1 cm. toFixed ignores the locale and writes no exponent. */
const COORDINATE_DIGIT_COUNT = 7;
const ALTITUDE_DIGIT_COUNT = 2;
/** GPX allows a longitude of -180 but not 180, to which values from here on would round. */
const MIN_LON_ROUNDED_TO_180 = 179.99999995;

/** Control characters, unpaired surrogates and the two noncharacters that XML 1.0 forbids. */
const FORBIDDEN_XML_CHARACTERS = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

/** Yields a GPX 1.1 document in parts: the header, one part per page, and the footer. */
export async function* generateGpx(
  ride: Pick<Ride, "name" | "startedAt">,
  pages: AsyncIterable<TrackPoint[]> | Iterable<TrackPoint[]>,
): AsyncGenerator<string> {
  const name = escapeXmlText(ride.name);
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Tarmark" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><name>${name}</name><time>${new Date(ride.startedAt).toISOString()}</time></metadata>
<trk><name>${name}</name>
`;
  const formatTime = createTimeFormatter();
  let segment: number | null = null;
  for await (const page of pages) {
    let text = "";
    for (const point of page) {
      if (point.segment !== segment) text += segment === null ? "<trkseg>\n" : "</trkseg>\n<trkseg>\n";
      segment = point.segment;
      text += formatTrackPoint(point, formatTime(point.t));
    }
    yield text;
  }
  yield `${segment === null ? "" : "</trkseg>\n"}</trk>\n</gpx>\n`;
}

/** Equals toISOString, which it calls once per minute of the ride, because that call costs as much as the rest of a point. */
function createTimeFormatter(): (t: number) => string {
  let minuteStartT = Infinity;
  let minuteEndT = -Infinity;
  let minuteText = "";
  return (t) => {
    if (t < minuteStartT || t >= minuteEndT) {
      minuteStartT = Math.floor(t / MS_PER_MINUTE) * MS_PER_MINUTE;
      minuteEndT = minuteStartT + MS_PER_MINUTE;
      minuteText = new Date(minuteStartT).toISOString().slice(0, -"00.000Z".length);
    }
    const seconds = (t - minuteStartT) / MS_PER_S;
    return `${minuteText}${seconds < 10 ? "0" : ""}${seconds.toFixed(3)}Z`;
  };
}

function formatTrackPoint({ lat, lon, altM }: TrackPoint, timeText: string): string {
  const latText = lat.toFixed(COORDINATE_DIGIT_COUNT);
  const lonText = (lon >= MIN_LON_ROUNDED_TO_180 ? -180 : lon).toFixed(COORDINATE_DIGIT_COUNT);
  const elevation = altM === null ? "" : `<ele>${altM.toFixed(ALTITUDE_DIGIT_COUNT)}</ele>`;
  return `<trkpt lat="${latText}" lon="${lonText}">${elevation}<time>${timeText}</time></trkpt>\n`;
}

function escapeXmlText(text: string): string {
  return text
    .replace(FORBIDDEN_XML_CHARACTERS, " ")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}
