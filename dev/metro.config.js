const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Expo's development server calls this on every reload, and Node has it only from version 22.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
// The browser builds of SQLite and Skia are WebAssembly files.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: "../global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
