import Gauge from "lucide-react-native/icons/gauge";
import Moon from "lucide-react-native/icons/moon";
import RectangleHorizontal from "lucide-react-native/icons/rectangle-horizontal";
import RectangleVertical from "lucide-react-native/icons/rectangle-vertical";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { ToggleRow } from "../../../components/Row";
import { SegmentedControl, type SegmentOption } from "../../../components/SegmentedControl";
import { DIAL_MAX_OPTIONS, type Settings } from "../../../core/settings";
import { UNIT_SYSTEMS } from "../../../core/units";
import { convertSpeedSettings } from "../core/speedSettings";
import { SettingsSection, type SectionProps } from "./SettingsSection";

const UNIT_OPTIONS: SegmentOption<Settings["units"]>[] = [
  { value: "metric", label: "km/h · km · m", spokenLabel: "Kilometres" },
  { value: "imperial", label: "mph · mi · ft", spokenLabel: "Miles" },
];
const DIAL_OPTIONS = DIAL_MAX_OPTIONS.map((value) => ({ value, label: String(value) }));
const THEME_OPTIONS: SegmentOption<Settings["theme"]>[] = [
  { value: "day", label: "Day", icon: Sun },
  { value: "night", label: "Night", icon: Moon },
  { value: "auto", label: "Auto", icon: SunMoon },
];
const ORIENTATION_OPTIONS: SegmentOption<Settings["orientation"]>[] = [
  { value: "portrait", label: "Portrait", icon: RectangleVertical },
  { value: "landscape", label: "Landscape", icon: RectangleHorizontal },
  { value: "auto", label: "Auto", icon: RotateCw },
];

export function DisplaySection({ settings, onChange }: SectionProps): ReactNode {
  return (
    <SettingsSection icon={Gauge} title="Display">
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={settings.units}
        onChange={(units) => onChange(convertSpeedSettings(settings, units))}
      />
      <SegmentedControl
        label={`Dial maximum (${UNIT_SYSTEMS[settings.units].speed.label})`}
        options={DIAL_OPTIONS}
        value={settings.dialMax}
        onChange={(dialMax) => onChange({ dialMax })}
      />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => onChange({ theme })}
      />
      <SegmentedControl
        label="Orientation"
        options={ORIENTATION_OPTIONS}
        value={settings.orientation}
        onChange={(orientation) => onChange({ orientation })}
      />
      <ToggleRow
        title="Keep screen awake"
        description="While the speedometer is showing"
        isOn={settings.keepAwake}
        onChange={(keepAwake) => onChange({ keepAwake })}
      />
    </SettingsSection>
  );
}
