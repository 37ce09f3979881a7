export interface Bundle {
  sizeBytes: number;
  /** The source map's paths. Each starts with "/", which stands for the project directory. */
  sources: string[];
}

const MAX_SIZE_BYTES = 7_000_000;
const ENTRY_SOURCE = "/index.ts";

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

export function findBundleProblems({ sizeBytes, sources }: Bundle): string[] {
  const problems = sources
    .filter((source) => source.startsWith("/dev/"))
    .map((source) => `contains ${source}`);
  // If Metro changed its path format, the test for /dev/ would pass without matching anything.
  if (!sources.includes(ENTRY_SOURCE)) problems.push(`the source map does not list ${ENTRY_SOURCE}`);
  if (sizeBytes > MAX_SIZE_BYTES) problems.push(`exceeds the limit of ${formatMegabytes(MAX_SIZE_BYTES)}`);
  return problems;
}
