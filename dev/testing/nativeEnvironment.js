const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const ExpoEnvironment = require("jest-expo/src/preset/nativeEnvironment");

let canvasKitPromise;

/** jest-expo's environment, with the CanvasKit global that Skia's Jest mock draws with. */
module.exports = class NativeEnvironment extends ExpoEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKitPromise ??= initializeCanvasKit());
  }
};
