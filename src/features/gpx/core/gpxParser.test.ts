import { createGpx } from "../../../../dev/testing/gpxFixtures";
import { createGpxParser } from "./gpxParser";

const TIME_XML = "<time>2026-06-21T08:00:00Z</time>";
const POINT_XML = `<trkpt lat="46.5" lon="11.5"><ele>500.5</ele>${TIME_XML}</trkpt>`;
const GPX = createGpx(`<trk><name>Coast road</name><trkseg>\n${POINT_XML}\n</trkseg></trk>`);
const EXPECTED_RESULT = {
  name: "Coast road",
  skippedPointCount: 0,
  points: [
    { seq: 0, t: 1782028800000, lat: 46.5, lon: 11.5, altM: 500.5, speedMps: null, accuracyM: 0, segment: 0 },
  ],
};

function parseGpx(...parts: string[]) {
  const parser = createGpxParser();
  const points = parts.flatMap((part) => parser.write(part));
  return { points, ...parser.finish() };
}

function parsePoint(childrenXml: string) {
  return parseGpx(GPX.replace("<ele>500.5</ele>", childrenXml)).points[0];
}

test.each([
  ["the standard form", GPX],
  ["CRLF line ends", GPX.replaceAll("\n", "\r\n")],
  ["single quotes", GPX.replaceAll('"', "'")],
  ["whitespace before the declaration", `\n ${GPX}`],
  ["whitespace around values", GPX.replace(/>(\w[^<]*)</g, ">\n $1 <").replace('"46.5"', '" 46.5 "')],
  ["CDATA", GPX.replace(/>(\w[^<]*)</g, "><![CDATA[$1]]><")],
  ["namespace prefixes", GPX.replace(/<(\/?)(\w)/g, "<$1g:$2").replace("xmlns=", "xmlns:g=")],
  ["an empty segment", GPX.replace("<trkseg>", "<trkseg/><trkseg>")],
  [
    "a named and timed waypoint",
    GPX.replace("<trk>", `<wpt lat="1" lon="2"><name>Home</name>${TIME_XML}</wpt><trk>`),
  ],
  ["an author's name", GPX.replace("<trk>", "<metadata><author><name>Li</name></author></metadata><trk>")],
  ["a time in an extension", GPX.replace("</trkpt>", "<extensions><time>5</time></extensions></trkpt>")],
])("reads %s", (_, gpx) => {
  expect(parseGpx(gpx)).toEqual(EXPECTED_RESULT);
});

test("reads a document that arrives one character at a time", () => {
  expect(parseGpx(...GPX)).toEqual(EXPECTED_RESULT);
});

test.each([
  ["1.0", "<name>Holiday</name>"],
  ["1.1", "<metadata><name>Holiday</name></metadata>"],
])("prefers the file's name in GPX %s to the track's", (_, nameXml) => {
  expect(parseGpx(GPX.replace("<trk>", `${nameXml}<trk>`)).name).toBe("Holiday");
});

test("numbers the segments of all tracks in sequence", () => {
  const segmentXml = `<trkseg>${POINT_XML}</trkseg>`;

  const { points } = parseGpx(createGpx(`<trk>${segmentXml}${segmentXml}</trk><trk>${segmentXml}</trk>`));

  expect(points.map((point) => point.segment)).toEqual([0, 1, 2]);
});

test.each(["", "<time/>", "<time>0001-01-01T00:00:00Z</time>"])(
  "skips a point whose time is %j",
  (timeXml) => {
    const gpx = GPX.replace("<trkseg>", `<trkseg><trkpt lat="1" lon="2">${timeXml}</trkpt>`);

    expect(parseGpx(gpx)).toEqual({ ...EXPECTED_RESULT, skippedPointCount: 1 });
  },
);

test.each(["", "<ele/>", "<ele>NaN</ele>", "<ele>1e25</ele>"])("reads the altitude %j as unknown", (xml) => {
  expect(parsePoint(xml)?.altM).toBeNull();
});

test.each([
  ["<speed>12.5</speed>", 12.5],
  ["<extensions><x:TrackPointExtension><x:speed>12.5</x:speed></x:TrackPointExtension></extensions>", 12.5],
  ["<extensions><x:speed>45</x:speed></extensions>", null],
  ["<speed>-1</speed>", null],
  ["<speed>0</speed>", null],
])("reads %s as speedMps %s", (xml, expectedSpeedMps) => {
  expect(parsePoint(xml)?.speedMps).toBe(expectedSpeedMps);
});

test.each([
  ["only a route", createGpx('<rte><rtept lat="1" lon="2"/></rte>'), "planned route"],
  ["no times", GPX.replace(TIME_XML, ""), "has no times"],
  ["no track", createGpx('<wpt lat="1" lon="2"/>'), "has no track"],
  ["another root element", "<kml><trk/></kml>", "isn’t a GPX file"],
  ["plain text", "lat,lon\n1,2\n", "isn’t a GPX file"],
  ["a missing end", GPX.replace("</gpx>", ""), "damaged or incomplete"],
  ["a latitude out of range", GPX.replace("46.5", "91"), "Line 4 of this file has a position"],
  ["a blank longitude", GPX.replace("11.5", ""), "Line 4 of this file has a position"],
  ["a decimal comma", GPX.replace("500.5", "500,5"), 'an altitude that can’t be read: "500,5"'],
  ["an ambiguous date", GPX.replace("2026-06-21T", "01/02/2026 "), "Line 4 of this file has a time"],
  [
    "an external entity",
    GPX.replace("<gpx", '<!DOCTYPE gpx [<!ENTITY name SYSTEM "name.txt">]><gpx').replace("Coast", "&name;"),
    "damaged or incomplete",
  ],
])("refuses a file with %s", (_, gpx, expectedMessage) => {
  expect(() => parseGpx(gpx)).toThrow(expectedMessage);
});
