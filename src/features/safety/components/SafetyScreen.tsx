import type { ReactNode } from "react";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SafetyNotice } from "./SafetyNotice";

export function SafetyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Safety notice" />
      <ScreenScrollView>
        <SafetyNotice />
      </ScreenScrollView>
    </Screen>
  );
}
