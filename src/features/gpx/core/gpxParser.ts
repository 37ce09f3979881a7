import { SaxesParser, type SaxesTagPlain } from "saxes";
import { isPositionValid } from "../../../core/geodesy";
import type { TrackPoint } from "../../../core/ride";
import { UserFacingError } from "../../../core/userFacingError";
import { identifyElement, type GpxElement } from "./gpxElements";
import { normalizeGpxName, parseGpxNumber, parseGpxTime } from "./gpxValues";
import { MAX_BACKWARD_STEP_MS } from "./segmentOrder";

/** Devices write values such as 1e25 for an unknown altitude. */
const MAX_ALTITUDE_M = 100_000;
/** Android reports an unknown speed as 0, and loggers write that down. The positions then give the speed. */
const MIN_SPEED_MPS = Number.MIN_VALUE;
const MAX_QUOTED_VALUE_LENGTH = 40;
const NOT_GPX_MESSAGE = "This isn’t a GPX file. Choose a file whose name ends in .gpx.";
const REVERSED_TRACK_MESSAGE =
  "The times in this file run backwards, as in a reversed track. Export it again in the direction that you rode.";

export interface GpxSummary {
  name: string | null;
  /** Track points without a time. */
  skippedPointCount: number;
}

/** Both methods throw a UserFacingError for a file that cannot become a ride. */
export interface GpxParser {
  /** Takes the next part of the document, and returns the timed track points that it completes. */
  write: (text: string) => TrackPoint[];
  finish: () => GpxSummary;
}

/** saxes resolves no external entity and expands none that a DOCTYPE defines. */
export function createGpxParser(): GpxParser {
  const xmlParser = new SaxesParser();
  const ancestors: GpxElement[] = [];
  let element: GpxElement = "document";
  let elementText = "";
  let hasText = false;
  let hasRoot = false;
  let hasRoute = false;
  let fileName: string | null = null;
  let trackName: string | null = null;
  let currentTrackName: string | null = null;

  let points: TrackPoint[] = [];
  let point = createUntimedPoint(NaN, NaN);
  let pointCount = 0;
  let skippedPointCount = 0;
  let backwardStepCount = 0;
  let previousT = 0;
  let segment = -1;
  /** The latest time in the current segment, or null before its first timed point. */
  let segmentEndT: number | null = null;

  function refuseValue(description: string, value: string): never {
    const quotedValue = value.slice(0, MAX_QUOTED_VALUE_LENGTH);
    throw new UserFacingError(
      `Line ${xmlParser.line} of this file has ${description} that can’t be read: "${quotedValue}".`,
    );
  }

  function openElement({ name, attributes }: SaxesTagPlain): void {
    ancestors.push(element);
    element = identifyElement(element, name);
    elementText = "";
    if (element === "point") {
      point = createUntimedPoint(parseGpxNumber(attributes.lat), parseGpxNumber(attributes.lon));
      if (!isPositionValid(point))
        refuseValue("a position", `${attributes.lat ?? ""} ${attributes.lon ?? ""}`);
    } else if (element === "segment") segmentEndT = null;
    else if (element === "track") currentTrackName = null;
    else if (element === "route") hasRoute = true;
    else if (element === "gpx") hasRoot = true;
    else if (!hasRoot) throw new UserFacingError(NOT_GPX_MESSAGE);
  }

  function closeElement(): void {
    if (element === "point") addPoint();
    else if (element === "time") point.t = readTime();
    else if (element === "elevation") point.altM = readNumber("an altitude", -MAX_ALTITUDE_M, MAX_ALTITUDE_M);
    else if (element === "speed") point.speedMps = readNumber("a speed", MIN_SPEED_MPS, Number.MAX_VALUE);
    else if (element === "fileName") fileName = normalizeGpxName(elementText);
    else if (element === "trackName") currentTrackName = normalizeGpxName(elementText);
    element = ancestors.pop() ?? "document";
  }

  function appendText(text: string): void {
    elementText += text;
  }

  function readTime(): number {
    const text = elementText.trim();
    if (text === "") return 0;
    const t = parseGpxTime(text);
    return Number.isNaN(t) ? refuseValue("a time", text) : t;
  }

  /** Null for the ways in which devices write an unknown value: blank, NaN, or out of range. */
  function readNumber(description: string, minValue: number, maxValue: number): number | null {
    const value = parseGpxNumber(elementText);
    if (Number.isNaN(value) && /\d/.test(elementText)) refuseValue(description, elementText.trim());
    return value >= minValue && value <= maxValue ? value : null;
  }

  function addPoint(): void {
    // Devices write the epoch, or an earlier date, for an unknown time.
    if (point.t <= 0) {
      skippedPointCount += 1;
      return;
    }
    if (segmentEndT !== null && point.t < previousT) backwardStepCount += 1;
    previousT = point.t;
    if (segmentEndT === null || point.t < segmentEndT - MAX_BACKWARD_STEP_MS) {
      segment += 1;
      segmentEndT = point.t;
      trackName ??= currentTrackName;
    }
    if (point.t > segmentEndT) segmentEndT = point.t;
    point.seq = pointCount;
    point.segment = segment;
    pointCount += 1;
    points.push(point);
  }

  xmlParser.on("opentag", openElement);
  xmlParser.on("closetag", closeElement);
  xmlParser.on("text", appendText);
  xmlParser.on("cdata", appendText);
  xmlParser.on("error", () => {
    const damagedMessage = `This GPX file is damaged or incomplete at line ${xmlParser.line}. Export it again from the app that made it.`;
    throw new UserFacingError(hasRoot ? damagedMessage : NOT_GPX_MESSAGE);
  });

  return {
    write(text) {
      // XML forbids whitespace before its declaration, but some exporters write it.
      const xml = hasText ? text : text.trimStart();
      hasText ||= xml !== "";
      points = [];
      xmlParser.write(xml);
      return points;
    },
    finish() {
      xmlParser.close();
      if (pointCount === 0) throw new UserFacingError(explainMissingPoints(skippedPointCount, hasRoute));
      if (backwardStepCount >= pointCount / 2) throw new UserFacingError(REVERSED_TRACK_MESSAGE);
      return { name: fileName ?? trackName, skippedPointCount };
    },
  };
}

function createUntimedPoint(lat: number, lon: number): TrackPoint {
  return { seq: 0, t: 0, lat, lon, altM: null, speedMps: null, accuracyM: 0, segment: 0 };
}

function explainMissingPoints(skippedPointCount: number, hasRoute: boolean): string {
  if (skippedPointCount > 0) {
    return "The track in this file has no times, so its speed and riding time are unknown. Export it again with times included.";
  }
  return hasRoute
    ? "This file holds a planned route, not a recorded ride. Choose a file with a recorded track."
    : "This file has no track in it. Choose a file with a recorded ride.";
}
