import { File, FileMode } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";
import { Platform } from "react-native";
import { createSerialQueue } from "../../core/serialQueue";
import type { FileExchange, InputFile, SharedFileType } from "../../ports/FileExchange";
import { getCacheUri } from "./cacheUri";

// iOS appends the extension of the declared type, so a generic XML type would give "ride.gpx.xml".
const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  gpx: { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

/** UIKit drops a share sheet that is presented while a progress sheet is still opening, and shareAsync then never settles. */
const MODAL_TRANSITION_MS = 500;

const PICKED_COPY_PATH = "picked-file";

export function createExpoFileExchange(): FileExchange {
  // A process that was killed during an import leaves its copy behind.
  removePickedCopy();
  return {
    async shareFile(cachePath, type) {
      if (Platform.OS === "ios") await new Promise((resolve) => setTimeout(resolve, MODAL_TRANSITION_MS));
      await shareAsync(getCacheUri(cachePath), SHARING_OPTIONS[type]);
    },
    async pickFile() {
      // File providers disagree on the MIME type of GPX, so a filter would hide valid files.
      const pick = await File.pickFileAsync({ mimeTypes: "*/*" });
      if (pick.canceled) return null;
      try {
        return openInputFile(await storePickedCopy(pick.result));
      } catch (error) {
        removePickedCopy();
        throw error;
      }
    },
  };
}

/**
 * iOS returns a temporary copy, which the app must dispose of. Android returns the rider's own document,
 * which a cloud provider may serve as a pipe, with no size and no random access.
 */
async function storePickedCopy(pickedFile: File): Promise<File> {
  const copy = new File(getCacheUri(PICKED_COPY_PATH));
  if (Platform.OS === "ios") await pickedFile.move(copy, { overwrite: true });
  else await pickedFile.copy(copy, { overwrite: true });
  return copy;
}

function removePickedCopy(): void {
  const copy = new File(getCacheUri(PICKED_COPY_PATH));
  if (copy.exists) copy.delete();
}

function openInputFile(file: File): InputFile {
  const handle = file.open(FileMode.ReadOnly);
  // The handle has one offset, so reads must not overlap.
  const enqueue = createSerialQueue();
  return {
    sizeBytes: file.size,
    read: (offset, byteCount) =>
      enqueue(() => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      }),
    close: () =>
      enqueue(async () => {
        handle.close();
        removePickedCopy();
      }),
  };
}
