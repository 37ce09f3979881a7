import { isPositionValid } from "../../../core/geodesy";
import type { TrackPoint } from "../../../core/ride";
import { createDamagedBackupError } from "./backupErrors";
import { MAX_TIME_MS } from "./backupFormat";

// A record is t, lat, lon, altM, speedMps, accuracyM and segment as 64-bit floats, with NaN for null.
// Typed arrays use the processor's byte order, which is little-endian on every iOS and Android device.
const FIELD_COUNT = 7;
export const POINT_RECORD_BYTES = FIELD_COUNT * Float64Array.BYTES_PER_ELEMENT;

export async function* encodePointPages(pages: AsyncIterable<TrackPoint[]>): AsyncGenerator<Uint8Array> {
  for await (const page of pages) yield encodePoints(page);
}

function encodePoints(points: readonly TrackPoint[]): Uint8Array {
  const fields = new Float64Array(points.length * FIELD_COUNT);
  points.forEach(({ t, lat, lon, altM, speedMps, accuracyM, segment }, index) => {
    fields.set([t, lat, lon, altM ?? NaN, speedMps ?? NaN, accuracyM, segment], index * FIELD_COUNT);
  });
  return new Uint8Array(fields.buffer);
}

/** Yields the points that each chunk completes. A chunk may end within a record. */
export async function* decodePointPages(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<TrackPoint[]> {
  let remainder = new Uint8Array(0);
  let firstSeq = 0;
  for await (const chunk of chunks) {
    const bytes = new Uint8Array(remainder.length + chunk.length);
    bytes.set(remainder);
    bytes.set(chunk, remainder.length);
    const recordCount = Math.floor(bytes.length / POINT_RECORD_BYTES);
    remainder = bytes.subarray(recordCount * POINT_RECORD_BYTES);

    const fields = new Float64Array(bytes.buffer, 0, recordCount * FIELD_COUNT);
    yield Array.from({ length: recordCount }, (_, index) =>
      decodePoint(fields, index * FIELD_COUNT, firstSeq + index),
    );
    firstSeq += recordCount;
  }
}

function decodePoint(fields: Float64Array, offset: number, seq: number): TrackPoint {
  const point = {
    seq,
    t: fields[offset] ?? NaN,
    lat: fields[offset + 1] ?? NaN,
    lon: fields[offset + 2] ?? NaN,
    altM: decodeNullable(fields[offset + 3]),
    speedMps: decodeNullable(fields[offset + 4]),
    accuracyM: fields[offset + 5] ?? NaN,
    segment: fields[offset + 6] ?? NaN,
  };
  const isValid =
    isPositionValid(point) &&
    Math.abs(point.t) <= MAX_TIME_MS &&
    Number.isFinite(point.accuracyM) &&
    Number.isInteger(point.segment);
  if (!isValid) throw createDamagedBackupError(`The point with seq ${seq} has a field out of range`);
  return point;
}

function decodeNullable(value = NaN): number | null {
  return Number.isFinite(value) ? value : null;
}
