import type { z } from "zod";
import { throwIfCancelled, type OperationOptions } from "../../../core/operation";
import type { TrackPoint } from "../../../core/ride";
import type { InputFile } from "../../../ports/FileExchange";
import {
  createDamagedBackupError,
  createNewerBackupError,
  createNotBackupError,
  createOversizedBackupError,
} from "./backupErrors";
import {
  BACKUP_VERSION,
  getPointDataPath,
  getRideDataPath,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MAX_BACKUP_BYTES,
  MAX_EXPANDED_BACKUP_BYTES,
  rideDataSchema,
  type Manifest,
  type RideData,
} from "./backupFormat";
import { decodePointPages, POINT_RECORD_BYTES } from "./pointCodec";
import { listZipEntries, readZipEntry, type ZipEntry } from "./zipReader";

/** A JSON entry is parsed whole. */
const MAX_JSON_BYTES = 32_000_000;

export interface BackupRide extends RideData {
  /** Throws after the last page if the checksum fails, so nothing may be committed before then. */
  pages: AsyncIterable<TrackPoint[]>;
}

/** Each function throws a UserFacingError for a damaged file. */
export interface BackupReader {
  manifest: Manifest;
  readRide: (rideId: string) => Promise<BackupRide>;
  verifyUnreadEntries: () => Promise<void>;
}

export async function openBackup(
  file: InputFile,
  { signal, onProgress }: OperationOptions,
): Promise<BackupReader> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw createOversizedBackupError();
  const entries = await listZipEntries(file);
  const totalBytes = entries.reduce((sum, entry) => sum + entry.expandedBytes, 0);
  if (totalBytes > MAX_EXPANDED_BACKUP_BYTES) throw createOversizedBackupError();

  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const unreadEntries = new Set(entries);
  let readBytes = 0;

  function getEntry(path: string): ZipEntry {
    const entry = entriesByPath.get(path);
    if (!entry) throw createDamagedBackupError(`The entry ${path} is missing`);
    return entry;
  }

  async function* readEntry(entry: ZipEntry): AsyncGenerator<Uint8Array> {
    unreadEntries.delete(entry);
    for await (const chunk of readZipEntry(file, entry)) {
      throwIfCancelled(signal);
      yield chunk;
      readBytes += chunk.length;
      onProgress?.(Math.min(1, readBytes / totalBytes));
    }
  }

  async function readText(path: string): Promise<string> {
    const entry = getEntry(path);
    if (entry.expandedBytes > MAX_JSON_BYTES)
      throw createDamagedBackupError(`${path} exceeds MAX_JSON_BYTES`);
    const decoder = new TextDecoder();
    let text = "";
    for await (const chunk of readEntry(entry)) text += decoder.decode(chunk, { stream: true });
    return text;
  }

  if (!entriesByPath.has(MANIFEST_PATH)) throw createNotBackupError();
  const manifestJson = await readText(MANIFEST_PATH);
  if (parseJson(manifestJson, manifestHeaderSchema).version > BACKUP_VERSION) throw createNewerBackupError();

  return {
    manifest: parseJson(manifestJson, manifestSchema),
    async readRide(rideId) {
      const { ride, stops } = parseJson(await readText(getRideDataPath(rideId)), rideDataSchema);
      const pointEntry = getEntry(getPointDataPath(rideId));
      if (ride.id !== rideId || pointEntry.expandedBytes !== ride.pointCount * POINT_RECORD_BYTES) {
        throw createDamagedBackupError(`The id or pointCount of ride ${rideId} does not match its entries`);
      }
      return { ride, stops, pages: decodePointPages(readEntry(pointEntry)) };
    },
    async verifyUnreadEntries() {
      for (const entry of unreadEntries) {
        const chunks = readEntry(entry);
        while (!(await chunks.next()).done);
      }
    },
  };
}

function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw createDamagedBackupError(error);
  }
}
