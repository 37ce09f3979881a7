import type { FileExchange, InputFile } from "../../src/ports/FileExchange";
import type { FileCache } from "../../src/ports/FileCache";

/** The share sheet downloads the file, and the picker is the browser's. */
export function createBrowserFileExchange(fileCache: FileCache): FileExchange {
  return {
    async shareFile(cachePath) {
      const href = await fileCache.findUri(cachePath);
      if (!href) throw new Error(`No file at cachePath ${cachePath}`);
      Object.assign(document.createElement("a"), { href, download: cachePath.split("/").at(-1) }).click();
    },
    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement("input"), { type: "file" });
        input.onchange = () => resolve(input.files?.[0] ? createInputFile(input.files[0]) : null);
        input.oncancel = () => resolve(null);
        input.click();
      }),
  };
}

function createInputFile(file: File): InputFile {
  return {
    sizeBytes: file.size,
    read: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    close: async () => undefined,
  };
}
