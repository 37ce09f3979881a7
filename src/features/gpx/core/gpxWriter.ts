import type { Ride, TrackPoint } from "../../../core/ride";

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
  let segment: number | null = null;
  for await (const page of pages) {
    let text = "";
    for (const point of page) {
      if (point.segment !== segment) text += segment === null ? "<trkseg>\n" : "</trkseg>\n<trkseg>\n";
      segment = point.segment;
      text += formatTrackPoint(point);
    }
    yield text;
  }
  yield `${segment === null ? "" : "</trkseg>\n"}</trk>\n</gpx>\n`;
}

function formatTrackPoint({ lat, lon, altM, t }: TrackPoint): string {
  const latText = lat.toFixed(COORDINATE_DIGIT_COUNT);
  const lonText = (lon >= MIN_LON_ROUNDED_TO_180 ? -180 : lon).toFixed(COORDINATE_DIGIT_COUNT);
  const elevation = altM === null ? "" : `<ele>${altM.toFixed(ALTITUDE_DIGIT_COUNT)}</ele>`;
  return `<trkpt lat="${latText}" lon="${lonText}">${elevation}<time>${new Date(t).toISOString()}</time></trkpt>\n`;
}

function escapeXmlText(text: string): string {
  return text
    .replace(FORBIDDEN_XML_CHARACTERS, " ")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}
