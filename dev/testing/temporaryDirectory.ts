import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })));

/** Returns the path of fileName in a new directory, which is removed after the test file has run. */
export function createTemporaryPath(fileName: string) {
  const directory = mkdtempSync(join(tmpdir(), "tarmark-"));
  directories.push(directory);
  return join(directory, fileName);
}
