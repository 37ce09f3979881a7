import BellRing from "lucide-react-native/icons/bell-ring";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { ToggleRow } from "../../../components/Row";
import { describeMeasurement } from "../../../core/quantityFormat";
import { useFormatter } from "../../../hooks/useFormatter";
import {
  ALERT_SPEED_STEP,
  computeAlertSpeedMps,
  getAlertSpeed,
  MAX_ALERT_SPEED,
  MIN_ALERT_SPEED,
} from "../core/speedSettings";
import { SettingsSection, type SectionProps } from "./SettingsSection";

export function SpeedAlertSection({ settings, onChange }: SectionProps): ReactNode {
  return (
    <SettingsSection icon={BellRing} title="Alert">
      <ToggleRow
        title="Speed alert"
        description="Warns you when you go above a speed you set"
        isOn={settings.speedAlert}
        onChange={(speedAlert) => onChange({ speedAlert })}
      />
      {settings.speedAlert && <AlertSpeedStepper settings={settings} onChange={onChange} />}
    </SettingsSection>
  );
}

function AlertSpeedStepper({ settings, onChange }: SectionProps): ReactNode {
  const { formatSpeed } = useFormatter();
  const alertSpeed = getAlertSpeed(settings);
  const measurement = formatSpeed(settings.speedAlertMps);

  function changeAlertSpeed(difference: number): void {
    const speedAlertMps = computeAlertSpeedMps(alertSpeed + difference, settings.units);
    onChange({ speedAlertMps });
    AccessibilityInfo.announceForAccessibility(describeMeasurement(formatSpeed(speedAlertMps)));
  }

  return (
    <Card className="flex-row items-center gap-2 p-2">
      <Button
        label="Lower alert speed"
        icon={Minus}
        isLabelHidden
        isDisabled={alertSpeed <= MIN_ALERT_SPEED}
        onPress={() => changeAlertSpeed(-ALERT_SPEED_STEP)}
        className="w-1/4"
      />
      <View
        accessible
        aria-label={`Alert above ${describeMeasurement(measurement)}`}
        className="flex-1 items-center"
      >
        <Figure value={measurement.value} unit={measurement.unit} fontSizePt={44} maxFontScale={1} />
      </View>
      <Button
        label="Raise alert speed"
        icon={Plus}
        isLabelHidden
        isDisabled={alertSpeed >= MAX_ALERT_SPEED}
        onPress={() => changeAlertSpeed(ALERT_SPEED_STEP)}
        className="w-1/4"
      />
    </Card>
  );
}
