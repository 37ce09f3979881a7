import { findBundleProblems } from "./bundleRules";

test("accepts a bundle of 7 MB, and a library's own dev directory", () => {
  const sources = ["/index.ts", "/node_modules/library/dev/tools.js"];

  expect(findBundleProblems({ sizeBytes: 7_000_000, sources })).toEqual([]);
});

test("reports a source in dev/", () => {
  const sources = ["/index.ts", "/dev/fakes/fakeLockScreen.ts"];

  expect(findBundleProblems({ sizeBytes: 1, sources })).toEqual(["contains /dev/fakes/fakeLockScreen.ts"]);
});

test("reports a bundle above 7 MB", () => {
  expect(findBundleProblems({ sizeBytes: 7_000_001, sources: ["/index.ts"] })).toEqual([
    "exceeds the limit of 7.00 MB",
  ]);
});

test("reports a source map in another path format", () => {
  expect(findBundleProblems({ sizeBytes: 1, sources: ["index.ts"] })).toEqual([
    "the source map does not list /index.ts",
  ]);
});
