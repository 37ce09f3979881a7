const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// NativeWind's default rem is 14, which would make a 64 pt touch target 56 pt on a phone.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
