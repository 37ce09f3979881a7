import { selectionAsync } from "expo-haptics";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "../../../components/Banner";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import type { Settings } from "../../../core/settings";
import { useServices } from "../../../hooks/useServices";
import { useSettings } from "../../../hooks/useSettings";
import { updateSettings } from "../../../services/settings";
import { AboutSection } from "./AboutSection";
import { DisplaySection } from "./DisplaySection";
import { RecordingSection } from "./RecordingSection";
import { SpeedAlertSection } from "./SpeedAlertSection";
import { StorageSection } from "./StorageSection";

export function SettingsScreen(): ReactNode {
  const services = useServices();
  const settings = useSettings((currentSettings) => currentSettings);
  const [isSaveFailing, setIsSaveFailing] = useState(false);

  /** Each save writes every setting, so one success also makes up for earlier failures. */
  function changeSettings(changes: Partial<Settings>): void {
    void selectionAsync();
    updateSettings(services, changes).then(
      () => setIsSaveFailing(false),
      () => setIsSaveFailing(true),
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      {isSaveFailing && (
        <View className="w-full max-w-2xl self-center px-4 pb-2">
          <Banner
            icon={TriangleAlert}
            title="Settings not saved"
            message="They last until Tarmark closes. Free up space, then tap to try again."
            onPress={() => changeSettings({})}
          />
        </View>
      )}
      <ScreenScrollView>
        <DisplaySection settings={settings} onChange={changeSettings} />
        <SpeedAlertSection settings={settings} onChange={changeSettings} />
        <RecordingSection settings={settings} onChange={changeSettings} />
        <StorageSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
