import type { FileExchange, InputFile } from "../../src/ports/FileExchange";

export interface FakeFileExchange extends FileExchange {
  /** The FileCache path of each shared file, in order. */
  sharedPaths: string[];
  /** What the picker returns. Null stands for a cancelled picker. */
  pickedFile: InputFile | null;
}

export function createFakeFileExchange(): FakeFileExchange {
  const exchange: FakeFileExchange = {
    sharedPaths: [],
    pickedFile: null,
    async shareFile(cachePath) {
      exchange.sharedPaths.push(cachePath);
    },
    pickFile: async () => exchange.pickedFile,
  };
  return exchange;
}

export function createMemoryInputFile(data: string | Uint8Array): InputFile {
  const bytes = typeof data === "string" ? new TextEncoder().encode(data) : data;
  return {
    sizeBytes: bytes.length,
    read: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
    close: async () => undefined,
  };
}
