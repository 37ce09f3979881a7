/** A file that the rider picked. */
export interface InputFile {
  sizeBytes: number;
  /** Returns fewer than byteCount bytes only at the end of the file. */
  read: (offset: number, byteCount: number) => Promise<Uint8Array>;
  /** Releases the handle and any temporary copy. */
  close: () => Promise<void>;
}

export type SharedFileType = "gpx" | "zip";

/** The system share sheet and file picker. */
export interface FileExchange {
  /** cachePath is a FileCache path. Resolves whether the rider shares or cancels: the system does not say which. */
  shareFile: (cachePath: string, type: SharedFileType) => Promise<void>;
  /** Resolves to null if the rider cancels. */
  pickFile: () => Promise<InputFile | null>;
}
