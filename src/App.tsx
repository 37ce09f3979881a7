import "../global.css";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { AppProviders, type AppDependencies } from "./AppProviders";

// RootLayout hides the splash screen once the rider's theme is known.
void preventAutoHideAsync();

const routeContext = require.context("../app");

/** The root component of both entry points. */
export function App(dependencies: AppDependencies): ReactNode {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
