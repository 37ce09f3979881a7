import { createElement } from "react";
import { View } from "react-native";

/** The state of the native side. Reset it before each test. */
export const mapboxState = { accessToken: null, calls: [], snapshots: [] };

export function resetMapboxState() {
  Object.assign(mapboxState, { accessToken: null, calls: [], snapshots: [] });
}

/** RNMBXModule.kt: creating a map view or a snapshotter without a token crashes. */
function recordCall(name: string) {
  if (!mapboxState.accessToken)
    throw new Error(`MapboxConfigurationException: ${name} requires an access token`);
  mapboxState.calls.push(name);
}

/** RNMBXModule.kt sets the token on the UI queue, after this has returned. */
export async function setAccessToken(accessToken: string) {
  await Promise.resolve();
  mapboxState.accessToken = accessToken;
  mapboxState.calls.push("setAccessToken");
  return accessToken;
}

export function setTelemetryEnabled(isEnabled: boolean) {
  recordCall(`setTelemetryEnabled(${isEnabled})`);
}

export const snapshotManager = {
  /** Settles only when the test says so: the native call has no timeout. The defaults are SnapshotOptions.ts's. */
  takeSnap(options) {
    recordCall("takeSnap");
    return new Promise((resolve, reject) => {
      mapboxState.snapshots.push({
        options: { ...options, zoomLevel: options.zoomLevel || 16 },
        finish: (base64: string) => resolve(`data:image/png;base64,${base64}`),
        fail: () => reject(new Error("Snapshot failed")),
      });
    });
  },
};

function createComponent(name: string) {
  return (props) => createElement(View, { ...props, testID: name });
}

export function MapView(props) {
  recordCall("MapView");
  return createElement(View, { ...props, testID: "MapView" });
}

export const Camera = createComponent("Camera");
export const ShapeSource = createComponent("ShapeSource");
export const BackgroundLayer = createComponent("BackgroundLayer");
export const CircleLayer = createComponent("CircleLayer");
export const LineLayer = createComponent("LineLayer");
export const SymbolLayer = createComponent("SymbolLayer");
