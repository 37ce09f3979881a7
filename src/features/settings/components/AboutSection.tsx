import Constants from "expo-constants";
import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { ButtonRow, ValueRow } from "../../../components/Row";
import { SettingsSection } from "./SettingsSection";

export function AboutSection(): ReactNode {
  return (
    <SettingsSection icon={Info} title="About Tarmark">
      <ButtonRow title="Safety notice" onPress={() => router.navigate("/safety")} />
      <ButtonRow title="Privacy" onPress={() => router.navigate("/privacy")} />
      <ValueRow title="Version" value={Constants.expoConfig?.version ?? "Unknown"} />
    </SettingsSection>
  );
}
