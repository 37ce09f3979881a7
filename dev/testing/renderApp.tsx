import "react-native-css-interop/dist/runtime/components";
import { act, configure, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Dimensions, StyleSheet } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import { AppProviders } from "../../src/AppProviders";
import { launchServices, type NodeServices } from "../drives/replayFixes";
import { createFakeRouteMap } from "../fakes/fakeRouteMap";
import { createNodePorts } from "../fakes/nodePorts";

injectData(cssToReactNativeRuntime(process.env.NATIVE_CSS, { inlineRem: 16 }));

// A screen with a map and charts can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// Loading the routes here keeps their compilation out of the first test's timeout.
const routeContext = getMockContext("./app");
routeContext.keys().forEach(routeContext);

const CONTROL_ROLE_PATTERN = /^(button|switch|radio|adjustable|slider|link)$/;

/** Services past the first-run notice, with an empty database and full location access. */
export function launchTestServices(settings = {}, ports = createNodePorts()) {
  return launchServices(ports, { safetyAccepted: true, ...settings });
}

export function setWindowSize(width: number, height: number) {
  const size = { width, height, scale: 3, fontScale: 1 };
  return act(async () => Dimensions.set({ window: size, screen: size }));
}

beforeEach(() => setWindowSize(390, 844));

/** Renders the app's real routes at path, on the native renderer and with its real styles. */
export async function renderApp(services: NodeServices, path = "/", routeMap = createFakeRouteMap()) {
  await render(
    <AppProviders services={services} routeMap={routeMap}>
      <ExpoRoot context={routeContext} location={path} />
    </AppProviders>,
  );
  await screen.findAllByRole("button");
}

/** The label of each control on screen that lacks a label or a minimum size of 64 × 64 pt. */
export function findInaccessibleControls() {
  return screen.getAllByRole(CONTROL_ROLE_PATTERN).flatMap(({ props }) => {
    const style = StyleSheet.flatten(props.style) ?? {};
    const label = props["aria-label"] ?? props.accessibilityLabel;
    const isLargeEnough = (style.minHeight ?? style.height) >= 64 && (style.minWidth ?? style.width) >= 64;
    return label && isLargeEnough ? [] : [label ?? "unlabelled control"];
  });
}
