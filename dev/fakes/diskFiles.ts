import { existsSync } from "node:fs";
import { appendFile, mkdir, open, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import type { FileCache } from "../../src/ports/FileCache";
import type { InputFile } from "../../src/ports/FileExchange";

/** Unlike the memory cache, it keeps file content out of the heap. */
export function createDiskFileCache(rootDirectory: string): FileCache {
  return {
    async write(path, data) {
      await mkdir(dirname(join(rootDirectory, path)), { recursive: true });
      await writeFile(join(rootDirectory, path), data);
    },
    append: (path, data) => appendFile(join(rootDirectory, path), data),
    async findUri(path) {
      const filePath = join(rootDirectory, path);
      return existsSync(filePath) ? pathToFileURL(filePath).href : null;
    },
    removeDirectory: (path) => rm(join(rootDirectory, path), { recursive: true, force: true }),
  };
}

export async function openDiskInputFile(path: string): Promise<InputFile> {
  const handle = await open(path);
  return {
    sizeBytes: (await handle.stat()).size,
    async read(offset, byteCount) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(byteCount), 0, byteCount, offset);
      return buffer.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}
