import type { FileCache } from "../../src/ports/FileCache";

export interface MemoryFileCache extends FileCache {
  /** While true, write and append reject as on a full disk. */
  isWriteFailing: boolean;
  listPaths: () => string[];
  readBytes: (path: string) => Uint8Array<ArrayBuffer>;
}

/** createUri turns a file into the URI that findUri returns. */
export function createMemoryFileCache(
  createUri: (path: string, bytes: Uint8Array<ArrayBuffer>) => string = (path) => `memory:///${path}`,
): MemoryFileCache {
  const chunksByPath = new Map<string, Uint8Array[]>();

  function getChunks(path: string): Uint8Array[] {
    const chunks = chunksByPath.get(path);
    if (!chunks) throw new Error(`No file at path ${path}`);
    return chunks;
  }

  function encodeChunk(data: string | Uint8Array): Uint8Array {
    if (cache.isWriteFailing) throw new Error("ENOSPC: no space left on device");
    return typeof data === "string" ? new TextEncoder().encode(data) : data.slice();
  }

  const cache: MemoryFileCache = {
    isWriteFailing: false,
    listPaths: () => [...chunksByPath.keys()],
    readBytes(path) {
      const chunks = getChunks(path);
      const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },
    async write(path, data) {
      chunksByPath.set(path, [encodeChunk(data)]);
    },
    async append(path, data) {
      getChunks(path).push(encodeChunk(data));
    },
    findUri: async (path) => (chunksByPath.has(path) ? createUri(path, cache.readBytes(path)) : null),
    async removeDirectory(directory) {
      for (const path of cache.listPaths()) {
        if (path.startsWith(`${directory}/`)) chunksByPath.delete(path);
      }
    },
  };
  return cache;
}
