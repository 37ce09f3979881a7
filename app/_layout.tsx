export { RootLayout as default } from "../src/features/shell/components/RootLayout";
export { ScreenErrorBoundary as ErrorBoundary } from "../src/features/shell/components/ScreenErrorBoundary";

/** Puts the Speedometer under any screen that a link opens. */
export const unstable_settings = { anchor: "index" };
