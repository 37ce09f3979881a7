const { execFileSync } = require("node:child_process");

/** Jest's global setup: compiles the Tailwind classes once, for the screen tests to apply as a phone does. */
module.exports = async function compileNativeStyles() {
  process.env.NATIVE_CSS ??= execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"],
    {
      encoding: "utf8",
      env: { ...process.env, NATIVEWIND_OS: "ios" },
      stdio: ["ignore", "pipe", "ignore"],
    },
  );
};
