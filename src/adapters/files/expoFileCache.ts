import { Directory, File } from "expo-file-system";
import type { FileCache } from "../../ports/FileCache";
import { getCacheUri } from "./cacheUri";

export const expoFileCache: FileCache = {
  async write(path, data) {
    const file = new File(getCacheUri(path));
    file.create({ intermediates: true, overwrite: true });
    await file.write(data);
  },
  append: async (path, data) => new File(getCacheUri(path)).write(data, { append: true }),
  async findUri(path) {
    const file = new File(getCacheUri(path));
    return file.exists ? file.uri : null;
  },
  async removeDirectory(path) {
    const directory = new Directory(getCacheUri(path));
    if (directory.exists) directory.delete();
  },
};
