import Route from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { ToggleRow } from "../../../components/Row";
import { SegmentedControl, type SegmentOption } from "../../../components/SegmentedControl";
import { formatCount } from "../../../core/quantityFormat";
import { AUTO_PAUSE_DELAY_OPTIONS_S, SAMPLE_INTERVAL_OPTIONS_S } from "../../../core/settings";
import { SettingsSection, type SectionProps } from "./SettingsSection";

const SECONDS_PER_MINUTE = 60;

function createDurationOption<Value extends number>(durationS: Value): SegmentOption<Value> {
  const minutes = durationS / SECONDS_PER_MINUTE;
  return minutes < 1
    ? { value: durationS, label: `${durationS} s`, spokenLabel: formatCount(durationS, "second") }
    : { value: durationS, label: `${minutes} min`, spokenLabel: formatCount(minutes, "minute") };
}

const DELAY_OPTIONS = AUTO_PAUSE_DELAY_OPTIONS_S.map(createDurationOption);
const INTERVAL_OPTIONS = SAMPLE_INTERVAL_OPTIONS_S.map(createDurationOption);

export function RecordingSection({ settings, onChange }: SectionProps): ReactNode {
  return (
    <SettingsSection icon={Route} title="Recording">
      <ToggleRow
        title="Auto-pause"
        description="Pauses when you stop, resumes when you ride"
        isOn={settings.autoPause}
        onChange={(autoPause) => onChange({ autoPause })}
      />
      {settings.autoPause && (
        <SegmentedControl
          label="Pause after"
          options={DELAY_OPTIONS}
          value={settings.autoPauseDelayS}
          onChange={(autoPauseDelayS) => onChange({ autoPauseDelayS })}
        />
      )}
      <SegmentedControl
        label="Save a track point every"
        options={INTERVAL_OPTIONS}
        value={settings.sampleIntervalS}
        onChange={(sampleIntervalS) => onChange({ sampleIntervalS })}
      />
    </SettingsSection>
  );
}
