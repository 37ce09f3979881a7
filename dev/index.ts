import "expo";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { PHONE_FRAME_NAME, renderHostPage } from "./preview/hostPage";

async function launchPhone(): Promise<void> {
  // Skia reads the CanvasKit global when it is imported, so the app is loaded afterwards.
  await LoadSkiaWeb({ locateFile: () => require("canvaskit-wasm/bin/full/canvaskit.wasm") as string });
  const { launchPreviewApp } = await import("./preview/previewApp");
  launchPreviewApp();
}

// The page shows the app in a frame, so that the app's window has the size of a phone.
if (window.name === PHONE_FRAME_NAME) void launchPhone();
else renderHostPage();
