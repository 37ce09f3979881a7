import { Zip, ZipDeflate, ZipPassThrough, type ZipInputFile } from "fflate";

/** Deflating is slow without a JIT. This bounds the length of one JavaScript task. */
const MAX_DEFLATE_INPUT_BYTES = 16 * 1024;

export interface ZipEntrySource {
  path: string;
  isCompressed: boolean;
  /** A string is written as UTF-8. */
  parts: AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;
}

/** Yields a zip file in chunks, reading one entry after the other. */
export async function* generateZip(entries: AsyncIterable<ZipEntrySource>): AsyncGenerator<Uint8Array> {
  const textEncoder = new TextEncoder();
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  for await (const { path, isCompressed, parts } of entries) {
    const encoder = isCompressed ? new ZipDeflate(path, { level: 1 }) : new ZipPassThrough(path);
    addEncoder(zip, encoder);
    for await (const part of parts) {
      const bytes = typeof part === "string" ? textEncoder.encode(part) : part;
      for (let offset = 0; offset < bytes.length; offset += MAX_DEFLATE_INPUT_BYTES) {
        encoder.push(bytes.subarray(offset, offset + MAX_DEFLATE_INPUT_BYTES));
        yield* outputChunks.splice(0);
      }
    }
    encoder.push(new Uint8Array(0), true);
  }
  zip.end();
  yield* outputChunks;
}

/** A Zip retains every file that is added to it, so it gets a record without the encoder's 200 kB of buffers. */
function addEncoder(zip: Zip, encoder: ZipDeflate | ZipPassThrough): void {
  const file: ZipInputFile = {
    filename: encoder.filename,
    compression: encoder.compression,
    size: 0,
    crc: 0,
  };
  zip.add(file);
  encoder.ondata = (error, chunk, isFinal) => {
    file.size = encoder.size;
    file.crc = encoder.crc;
    file.ondata?.(error, chunk, isFinal);
  };
}
