/** Files in the app's cache directory. A path is relative to it, with "/" between its names. */
export interface FileCache {
  /** Creates or replaces the file, and creates missing directories. A string is written as UTF-8. */
  write: (path: string, data: string | Uint8Array) => Promise<void>;
  append: (path: string, data: string | Uint8Array) => Promise<void>;
  /** Returns a URI that an Image can load, or null if the file does not exist. */
  findUri: (path: string) => Promise<string | null>;
  /** Removes the directory and its content. A missing directory is not an error. */
  removeDirectory: (path: string) => Promise<void>;
}
