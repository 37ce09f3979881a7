/** What an element means to the importer. "other" covers everything that it skips, with all descendants. */
export type GpxElement =
  | "document"
  | "gpx"
  | "metadata"
  | "fileName"
  | "route"
  | "track"
  | "trackName"
  | "segment"
  | "point"
  | "elevation"
  | "time"
  | "speed"
  | "pointExtensions"
  | "garminExtension"
  | "other";

/**
 * Children by local name, in GPX 1.0 and 1.1. Speed is read only where its unit is specified as m/s:
 * in GPX 1.0's own element and in Garmin's TrackPointExtension.
 */
const CHILD_ELEMENTS: Partial<Record<GpxElement, Map<string, GpxElement>>> = {
  document: createChildMap({ gpx: "gpx" }),
  gpx: createChildMap({ metadata: "metadata", name: "fileName", rte: "route", trk: "track" }),
  metadata: createChildMap({ name: "fileName" }),
  track: createChildMap({ name: "trackName", trkseg: "segment" }),
  segment: createChildMap({ trkpt: "point" }),
  point: createChildMap({ ele: "elevation", time: "time", speed: "speed", extensions: "pointExtensions" }),
  pointExtensions: createChildMap({ TrackPointExtension: "garminExtension" }),
  garminExtension: createChildMap({ speed: "speed" }),
};

function createChildMap(children: Record<string, GpxElement>): Map<string, GpxElement> {
  return new Map(Object.entries(children));
}

/** Ignores the namespace prefix of tagName. */
export function identifyElement(parent: GpxElement, tagName: string): GpxElement {
  const children = CHILD_ELEMENTS[parent];
  return children?.get(tagName) ?? children?.get(tagName.slice(tagName.indexOf(":") + 1)) ?? "other";
}
