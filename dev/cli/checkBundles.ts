import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { findBundleProblems, formatMegabytes, type Bundle } from "./bundleRules";

/** Exports the production Hermes bundles of both platforms, and exits with code 1 if one breaks a rule. */

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

type Platform = (typeof PLATFORMS)[number];

const PLATFORMS = ["ios", "android"] as const;
const PROJECT_DIRECTORY = join(__dirname, "../..");

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      ...platformArguments,
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: ["ignore", "ignore", "inherit"] },
  );
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, "utf8")) as Content;
}

function readBundle(outputDirectory: string, platform: Platform): Bundle {
  const metadata = readJson<ExportMetadata>(join(outputDirectory, "metadata.json"));
  const bundlePath = join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return { sizeBytes: statSync(bundlePath).size, sources };
}

const outputDirectory = mkdtempSync(join(tmpdir(), "tarmark-bundles-"));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundle = readBundle(outputDirectory, platform);
    console.log(`${platform}: ${formatMegabytes(bundle.sizeBytes)}, ${bundle.sources.length} source files`);
    for (const problem of findBundleProblems(bundle)) {
      console.error(`${platform}: ${problem}`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
