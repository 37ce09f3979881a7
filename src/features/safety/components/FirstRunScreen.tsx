import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "../../../components/Button";
import { Screen, useBottomPaddingPt } from "../../../components/Screen";
import { useOperation } from "../../../hooks/useOperation";
import { useServices } from "../../../hooks/useServices";
import { requestForegroundAccess } from "../../../services/recording/locationAccess";
import { updateSettings } from "../../../services/settings";
import { BrandMark } from "./BrandMark";
import { SafetyNotice } from "./SafetyNotice";

export function FirstRunScreen(): ReactNode {
  const services = useServices();
  const paddingBottom = useBottomPaddingPt();
  const acceptance = useOperation(async () => {
    await requestForegroundAccess(services);
    await updateSettings(services, { safetyAccepted: true });
  });

  return (
    <Screen>
      <View className="w-full max-w-2xl flex-1 self-center" style={{ paddingBottom }}>
        <ScrollView contentContainerClassName="gap-4 p-5">
          <BrandMark />
          <SafetyNotice />
        </ScrollView>
        <Button
          label="I understand"
          variant="primary"
          onPress={() => acceptance.start()}
          className="mx-4 mt-2"
        />
      </View>
    </Screen>
  );
}
