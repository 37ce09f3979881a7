import type { TrackPoint } from "../../src/core/ride";

export function createGpx(content: string) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
${content}
</gpx>
`;
}

/** A trk element with one segment. */
export function createTrackXml(points: TrackPoint[], name = "Coast road") {
  const pointLines = points.map(
    ({ lat, lon, altM, t }) =>
      `<trkpt lat="${lat}" lon="${lon}"><ele>${altM}</ele><time>${new Date(t).toISOString()}</time></trkpt>`,
  );
  return `<trk><name>${name}</name><trkseg>\n${pointLines.join("\n")}\n</trkseg></trk>`;
}
