import { router, type ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { MessageView } from "../../../components/MessageView";
import { Screen } from "../../../components/Screen";
import { useServices } from "../../../hooks/useServices";
import { ThemeScope } from "../../../theme/ThemeScope";
import { useThemeName } from "../hooks/useThemeName";

/** Replaces the root layout after a render error. The recorder is outside React, so it carries on. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const themeName = useThemeName();
  const isRideActive = useStore(useServices().recordingStore, (state) => state.activeRide !== null);

  useEffect(() => hideSplashScreen(), []);

  async function returnToSpeedometer(): Promise<void> {
    router.dismissTo("/");
    await retry();
  }

  return (
    <ThemeScope name={themeName}>
      <Screen>
        <MessageView
          icon={TriangleAlert}
          title="This screen ran into a problem"
          message={isRideActive ? "Your ride is still being recorded." : "Your saved rides are safe."}
        >
          <Button label="Go to speedometer" variant="primary" onPress={() => void returnToSpeedometer()} />
        </MessageView>
      </Screen>
    </ThemeScope>
  );
}
