import { throwIfCancelled, type OperationOptions } from "../../core/operation";
import type { TrackPoint } from "../../core/ride";
import { UserFacingError } from "../../core/userFacingError";
import { createGpxParser, type GpxSummary } from "../../features/gpx/core/gpxParser";
import type { InputFile } from "../../ports/FileExchange";

/** About 900,000 track points, or 250 hours at one point per second. */
const MAX_GPX_MEGABYTES = 100;
const BYTES_PER_MEGABYTE = 1_000_000;
/** Bounds both memory and the length of one JavaScript task. */
const CHUNK_BYTES = 32 * 1024;

/** Passes the file's timed track points to onPage in file order, and waits for each call. */
export async function readGpxFile(
  file: InputFile,
  onPage: (points: TrackPoint[]) => Promise<void>,
  { signal, onProgress }: OperationOptions = {},
): Promise<GpxSummary> {
  if (file.sizeBytes === 0) throw new UserFacingError("This file is empty. Export or download it again.");
  if (file.sizeBytes > MAX_GPX_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UserFacingError(
      `This file is too large. Tarmark imports GPX files up to ${MAX_GPX_MEGABYTES} MB.`,
    );
  }
  const parser = createGpxParser();
  const decoder = new TextDecoder("utf-8", { fatal: true });
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    throwIfCancelled(signal);
    await onPage(parser.write(decodeChunk(decoder, await file.read(offset, CHUNK_BYTES))));
    onProgress?.(Math.min(1, (offset + CHUNK_BYTES) / file.sizeBytes));
  }
  return parser.finish();
}

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new UserFacingError(
      "This isn’t a GPX file, or its text encoding isn’t UTF-8. Export it again as GPX, or save it as UTF-8.",
    );
  }
}
