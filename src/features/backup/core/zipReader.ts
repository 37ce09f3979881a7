import { Inflate, ZipPassThrough } from "fflate";
import type { InputFile } from "../../../ports/FileExchange";
import { createDamagedBackupError, createNotBackupError } from "./backupErrors";

// fflate's own streaming reader verifies no checksum, and finds the end of an entry by searching for a signature
// that binary data can contain. So this module reads the central directory, with the offsets of PKWARE's APPNOTE.
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16_000_000;
const STORED_METHOD = 0;
/** These bound both memory and the length of one JavaScript task. Deflated text expands about tenfold. */
const STORED_CHUNK_BYTES = 32 * 1024;
const DEFLATED_CHUNK_BYTES = 8 * 1024;

export interface ZipEntry {
  path: string;
  isCompressed: boolean;
  crc: number;
  compressedBytes: number;
  expandedBytes: number;
  headerOffset: number;
}

export async function listZipEntries(file: InputFile): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(file);
  const directoryBytes = endRecord.getUint32(12, true);
  if (directoryBytes > MAX_DIRECTORY_BYTES) throw createNotBackupError();
  const directory = await readView(file, endRecord.getUint32(16, true), directoryBytes);

  const textDecoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directoryBytes) {
    const header = sliceView(directory, offset, DIRECTORY_HEADER.byteCount);
    verifySignature(header, DIRECTORY_HEADER.signature);
    const path = sliceView(directory, offset + header.byteLength, header.getUint16(28, true));
    entries.push({
      path: textDecoder.decode(new Uint8Array(path.buffer, path.byteOffset, path.byteLength)),
      isCompressed: header.getUint16(10, true) !== STORED_METHOD,
      crc: header.getInt32(16, true),
      compressedBytes: header.getUint32(20, true),
      expandedBytes: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    offset += header.byteLength + path.byteLength + header.getUint16(30, true) + header.getUint16(32, true);
  }
  return entries;
}

/** Yields the expanded content in chunks. It verifies the checksum after the last one. */
export async function* readZipEntry(file: InputFile, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.byteCount);
  verifySignature(header, LOCAL_HEADER.signature);
  const dataOffset =
    entry.headerOffset + header.byteLength + header.getUint16(26, true) + header.getUint16(28, true);

  // fflate exposes its CRC-32 only through this stream.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = () => undefined;
  const expandChunk = entry.isCompressed ? createInflater() : (chunk: Uint8Array) => [chunk];
  const chunkBytes = entry.isCompressed ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES;

  for (let offset = 0; offset < entry.compressedBytes; offset += chunkBytes) {
    const byteCount = Math.min(chunkBytes, entry.compressedBytes - offset);
    for (const chunk of expandChunk(await readBytes(file, dataOffset + offset, byteCount))) {
      checksum.push(chunk);
      if (checksum.size > entry.expandedBytes) {
        throw createDamagedBackupError(`${entry.path} expands past ${entry.expandedBytes} bytes`);
      }
      yield chunk;
    }
  }
  checksum.push(new Uint8Array(0), true);
  if (checksum.size !== entry.expandedBytes || checksum.crc !== entry.crc) {
    throw createDamagedBackupError(`${entry.path} does not match its size or CRC-32`);
  }
}

function createInflater(): (chunk: Uint8Array) => Uint8Array[] {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((outputChunk) => outputChunks.push(outputChunk));
  return (chunk) => {
    try {
      inflate.push(chunk);
    } catch (error) {
      throw createDamagedBackupError(error);
    }
    return outputChunks.splice(0);
  };
}

async function readEndRecord(file: InputFile): Promise<DataView> {
  if (file.sizeBytes < END_RECORD.byteCount) throw createNotBackupError();
  const head = await readView(file, 0, END_RECORD.byteCount);
  if (head.getUint32(0, true) !== LOCAL_HEADER.signature) throw createNotBackupError();

  const tailBytes = Math.min(file.sizeBytes, END_RECORD.byteCount + MAX_COMMENT_BYTES);
  const tail = await readView(file, file.sizeBytes - tailBytes, tailBytes);
  for (let offset = tailBytes - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature)
      return sliceView(tail, offset, END_RECORD.byteCount);
  }
  throw createDamagedBackupError("The end of central directory record is missing");
}

async function readBytes(file: InputFile, offset: number, byteCount: number): Promise<Uint8Array> {
  if (offset + byteCount > file.sizeBytes) {
    throw createDamagedBackupError(`${byteCount} bytes at offset ${offset} pass the end of the file`);
  }
  return file.read(offset, byteCount);
}

async function readView(file: InputFile, offset: number, byteCount: number): Promise<DataView> {
  const bytes = await readBytes(file, offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function sliceView(view: DataView, offset: number, byteCount: number): DataView {
  if (offset + byteCount > view.byteLength) {
    throw createDamagedBackupError(`${byteCount} bytes at offset ${offset} pass the end of their record`);
  }
  return new DataView(view.buffer, view.byteOffset + offset, byteCount);
}

function verifySignature(header: DataView, expectedSignature: number): void {
  if (header.getUint32(0, true) !== expectedSignature) {
    throw createDamagedBackupError(`A header lacks the signature 0x${expectedSignature.toString(16)}`);
  }
}
