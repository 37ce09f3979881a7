import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { useOperation } from "../../../hooks/useOperation";
import { useServices } from "../../../hooks/useServices";
import { requestForegroundAccess } from "../../../services/recording/locationAccess";
import { updateSettings } from "../../../services/settings";
import { BrandMark } from "./BrandMark";
import { SafetyNotice } from "./SafetyNotice";

export function FirstRunScreen(): ReactNode {
  const services = useServices();
  const acceptance = useOperation(async () => {
    await requestForegroundAccess(services);
    await updateSettings(services, { safetyAccepted: true });
  });

  return (
    <Screen>
      <ScreenScrollView>
        <View className="grow gap-4 pt-4">
          <BrandMark />
          <SafetyNotice />
        </View>
        <Button label="I understand" variant="primary" onPress={() => acceptance.start()} />
      </ScreenScrollView>
    </Screen>
  );
}
