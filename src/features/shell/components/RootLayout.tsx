import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useServices } from "../../../hooks/useServices";
import { FONT_ASSETS } from "../../../theme/fonts";
import { ThemeScope } from "../../../theme/ThemeScope";
import { useThemeName } from "../hooks/useThemeName";
import { AppNavigator } from "./AppNavigator";
import { StorageErrorScreen } from "./StorageErrorScreen";
import { SystemAppearance } from "./SystemAppearance";

export function RootLayout(): ReactNode {
  const { initialize } = useServices();
  const themeName = useThemeName();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const initialization = useQuery({
    queryKey: ["initialization"],
    queryFn: () => initialize().then(() => true),
  });
  const isReady = initialization.isFetched && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <ThemeScope name={themeName}>
          <SystemAppearance />
          {initialization.isSuccess ? (
            <AppNavigator />
          ) : (
            <StorageErrorScreen error={initialization.error} onRetry={() => void initialization.refetch()} />
          )}
        </ThemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
