import { withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

/** expo-task-manager always adds the "fetch" background mode, which this app does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes as string[];
    plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return plistConfig;
  });

export default withoutBackgroundFetch;
