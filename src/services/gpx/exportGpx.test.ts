import { gpx as convertGpxToGeoJson } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import { GERMAN_LOCALE, IRISH_LOCALE, PERSIAN_LOCALE } from "../../../dev/fakes/locales";
import { createNodePorts } from "../../../dev/fakes/nodePorts";
import { createTestContext } from "../../../dev/testing/createTestContext";
import {
  buildTrack,
  createCancellingOptions,
  createTrackPoint,
  splitTrack,
  storePoints,
} from "../../../dev/testing/trackFixtures";
import { CancellationError } from "../../core/operation";
import type { TrackPoint } from "../../core/ride";
import { exportGpx, writeGpxFile } from "./exportGpx";

/** Five pages of points. */
const LONG_TRACK = buildTrack([{ durationS: 9999, speedKmh: 72 }]);

async function exportText(points: TrackPoint[], name?: string, locale = IRISH_LOCALE) {
  const context = await createTestContext({ ...createNodePorts(), locale });
  const ride = await storePoints(context, points, name);
  return new TextDecoder().decode(context.fileCache.readBytes(await writeGpxFile(context, ride.id)));
}

function parseIndependently(text: string) {
  return convertGpxToGeoJson(new DOMParser().parseFromString(text, "text/xml")).features[0];
}

test.each([IRISH_LOCALE, GERMAN_LOCALE, PERSIAN_LOCALE])(
  "writes the same GPX 1.1 under $languageTag",
  async (locale) => {
    const points = [
      createTrackPoint({ altM: 1234.5 }),
      createTrackPoint({ seq: 1, t: 1782028801250, lat: -1e-7, altM: null, segment: 1 }),
    ];

    expect(await exportText(points, "Coast road", locale)).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Tarmark" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><name>Coast road</name><time>2026-06-21T08:00:00.000Z</time></metadata>
<trk><name>Coast road</name>
<trkseg>
<trkpt lat="46.5000000" lon="11.5000000"><ele>1234.50</ele><time>2026-06-21T08:00:00.000Z</time></trkpt>
</trkseg>
<trkseg>
<trkpt lat="-0.0000001" lon="11.5000000"><time>2026-06-21T08:00:01.250Z</time></trkpt>
</trkseg>
</trk>
</gpx>
`);
  },
);

test("writes every point of every segment for an independent parser", async () => {
  const { geometry } = parseIndependently(await exportText(splitTrack(LONG_TRACK, 1000, 60)));

  expect(geometry).toMatchObject({
    type: "MultiLineString",
    coordinates: [{ length: 1000 }, { length: 9000 }],
  });
});

test.each([
  ['A & B <"1/2"> 🏍️', 'A & B <"1/2"> 🏍️'],
  ["]]></name>", "]]></name>"],
  ["a\u0007b\uFFFFc", "a b c"],
])("writes the name %j so that it reads as %j", async (name, expectedName) => {
  const { properties } = parseIndependently(await exportText(LONG_TRACK.slice(0, 2), name));

  expect(properties?.name).toBe(expectedName);
});

test.each([180, 179.99999996])("writes the longitude %d as -180", async (lon) => {
  expect(await exportText([createTrackPoint({ lon })])).toContain('lon="-180.0000000"');
});

test("writes no segment for a ride without points", async () => {
  expect(await exportText([])).toContain("<trk><name>Coast road</name>\n</trk>");
});

test("shares the file from the ride's export directory", async () => {
  const context = await createTestContext();
  const ride = await storePoints(context, [createTrackPoint()], "../x");

  await exportGpx(context, ride.id);

  expect(context.fileExchange.sharedPaths).toEqual([`exports/${ride.id}/___x.gpx`]);
});

test("reports progress after each page", async () => {
  const context = await createTestContext();
  const ride = await storePoints(context, LONG_TRACK);
  const onProgress = jest.fn();

  await exportGpx(context, ride.id, { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.2], [0.4], [0.6], [0.8], [1]]);
});

test("leaves no file when cancelled", async () => {
  const context = await createTestContext();
  const ride = await storePoints(context, LONG_TRACK);

  await expect(exportGpx(context, ride.id, createCancellingOptions())).rejects.toThrow(CancellationError);
  expect(context.fileCache.listPaths()).toEqual([]);
});

test("shares nothing when the disk is full", async () => {
  const context = await createTestContext();
  const ride = await storePoints(context, LONG_TRACK);
  context.fileCache.isWriteFailing = true;

  await expect(exportGpx(context, ride.id)).rejects.toThrow("ENOSPC");
  expect(context.fileExchange.sharedPaths).toEqual([]);
});

test("refuses a ride that does not exist", async () => {
  await expect(exportGpx(await createTestContext(), "missing")).rejects.toThrow(
    "This ride has been deleted.",
  );
});

test("writes times correctly across a minute and back", async () => {
  const times = ["2026-06-21T08:00:59.999Z", "2026-06-21T08:01:00.000Z", "2026-06-21T08:00:09.050Z"];
  const points = times.map((time, seq) => createTrackPoint({ seq, t: Date.parse(time) }));

  expect(parseIndependently(await exportText(points)).properties.coordinateProperties.times).toEqual(times);
});
