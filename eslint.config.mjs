import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";
import { boundaryConfigs } from "./eslint.boundaries.mjs";

const TEST_FILES = ["**/*.test.*", "dev/testing/**", "e2e/**"];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "test-results", "playwright-report"]),
  js.configs.recommended,
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf|wasm)$"] }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      // A port method returns a promise even where one implementation has nothing to await.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: ["app/**", "src/**", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      // A log line could carry coordinates, so the released app writes none.
      "no-console": "error",
      "no-restricted-properties": ["error", { property: "toSorted", message: "Hermes lacks toSorted." }],
    },
  },
  boundaryConfigs,
);
