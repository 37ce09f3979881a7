/** Libraries that talk to the device. Each one is behind a port, so tests and the preview can replace it. */
const DEVICE_LIBRARIES = {
  regex:
    "^(expo-(location|task-manager|sqlite|live-activity|file-system|sharing|keep-awake|crypto|screen-orientation|localization|linking)|@rnmapbox/maps)(/|$)",
  message: "Import device libraries only in src/adapters/, and use them through a port.",
};
const ADAPTERS = { regex: "(^|/)adapters/", message: "Only an entry point imports an adapter." };
const DEV_DIRECTORY = { regex: "(^|/)dev/", message: "The released app imports nothing from dev/." };
const NODE_MODULES = { regex: "^node:", message: "Node's built-in modules do not exist on a phone." };
const ICON_BARREL = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import from lucide-react-native/icons/<name>: the barrel adds 2 MB to the bundle.",
};
const UI_LIBRARIES = {
  regex: "^(react|expo|nativewind|victory-native|@shopify/|@tanstack/|lucide-)",
  allowTypeImports: true,
  message: "This layer runs without React and Expo.",
};
const UI_LAYERS = { regex: "(^|/)(components|hooks)/", message: "This layer does not depend on the UI." };
const STATEFUL_LAYERS = { regex: "(^|/)(services|store)/", message: "core/ and ports/ are pure." };
const STORAGE_LAYER = {
  regex: "(^|/)(repositories|database)/",
  allowTypeImports: true,
  message: "Screens reach storage through services.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [DEV_DIRECTORY, NODE_MODULES, ICON_BARREL, ...patterns] },
      ],
    },
  };
}

// A later entry replaces the patterns of an earlier one for the files that both match.
export const boundaryConfigs = [
  restrictImports(["app/**", "src/**"], [DEVICE_LIBRARIES, ADAPTERS, STORAGE_LAYER]),
  restrictImports(["src/services/**"], [DEVICE_LIBRARIES, ADAPTERS, UI_LIBRARIES, UI_LAYERS]),
  restrictImports(
    ["src/**/core/**", "src/ports/**"],
    [DEVICE_LIBRARIES, ADAPTERS, UI_LIBRARIES, UI_LAYERS, STATEFUL_LAYERS],
  ),
  restrictImports(["src/adapters/**"], [STATEFUL_LAYERS]),
  restrictImports(["index.ts"], []),
];
