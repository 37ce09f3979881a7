import { Paths } from "expo-file-system";

/** expo-file-system leaves characters such as "|" and "^" unescaped, and Android's URI parser rejects them. */
export function getCacheUri(path: string): string {
  return Paths.cache.uri + path.split("/").map(encodeURIComponent).join("/");
}
