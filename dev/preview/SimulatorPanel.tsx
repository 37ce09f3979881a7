import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import type { LocationAccess } from "../../src/ports/LocationProvider";
import { refreshLocationAccess } from "../../src/services/recording/locationAccess";
import type { SampleSetName } from "../samples/loadSampleRides";
import { Checkbox, Select, Slider } from "./PanelControls";
import type { Simulator } from "./simulator";

const PLAYBACK_RATES = [0, 1, 5, 20, 60];
const ACCESS_FLAGS = [
  ["isBackgroundGranted", "Always"],
  ["isPrecise", "Precise"],
  ["areServicesEnabled", "Location services"],
  ["isNotificationGranted", "Notifications"],
] as const;
const SAMPLE_SET_LABELS: Record<SampleSetName, string> = {
  typical: "Three months of rides",
  edgeCases: "Edge cases",
  longRide: "One ride of 108,000 points",
  library: "Library of 2,000 rides",
};

interface SectionProps {
  simulator: Simulator;
}

export function SimulatorPanel({ simulator }: SectionProps): ReactNode {
  return (
    <>
      <h1>Simulator</h1>
      <DriveSection simulator={simulator} />
      <PhoneSection simulator={simulator} />
      <PermissionSection simulator={simulator} />
      <SampleSection simulator={simulator} />
    </>
  );
}

function DriveSection({ simulator: { phone, vehicle } }: SectionProps): ReactNode {
  const { isScripted, speedKmh, accuracyM, hasSignal } = useStore(vehicle.store);
  const playbackRate = useStore(phone, (state) => state.playbackRate);
  const { setState } = vehicle.store;
  return (
    <section>
      <h2>Drive</h2>
      <Checkbox
        label="Scripted drive"
        value={isScripted}
        onChange={(isScripted) => setState({ isScripted })}
      />
      <Slider
        label="Speed, km/h"
        min={0}
        max={320}
        value={speedKmh}
        onChange={(speedKmh) => setState({ speedKmh, isScripted: false, climbRateMps: 0 })}
      />
      <Slider
        label="Accuracy, m"
        min={1}
        max={60}
        value={accuracyM}
        onChange={(accuracyM) => setState({ accuracyM })}
      />
      <Checkbox label="GPS signal" value={hasSignal} onChange={(hasSignal) => setState({ hasSignal })} />
      <Select
        label="Playback rate"
        options={PLAYBACK_RATES}
        value={playbackRate}
        onChange={(playbackRate) => phone.setState({ playbackRate })}
      />
    </section>
  );
}

function rotatePhone(): void {
  const frame = window.frameElement as HTMLIFrameElement;
  [frame.width, frame.height] = [frame.height, frame.width];
}

function PhoneSection({ simulator: { lockScreen, phone, routeMap } }: SectionProps): ReactNode {
  const { isLocked, isWriteFailing } = useStore(phone);
  const { content } = useStore(lockScreen.store);
  const { outcome } = useStore(routeMap.store);
  return (
    <section>
      <h2>Phone</h2>
      <Checkbox label="Locked" value={isLocked} onChange={(isLocked) => phone.setState({ isLocked })} />
      <output aria-label="Lock screen">
        {content ? `${content.title} · ${content.body}` : "Nothing on the lock screen"}
      </output>
      <Checkbox
        label="Writes fail"
        value={isWriteFailing}
        onChange={(isWriteFailing) => phone.setState({ isWriteFailing })}
      />
      <Select
        label="Map"
        options={["success", "failure", "noEvent"]}
        value={outcome}
        onChange={(outcome) => routeMap.store.setState({ outcome })}
      />
      <button onClick={rotatePhone}>Rotate</button>
      <button onClick={() => window.location.assign("/")}>Kill and relaunch</button>
    </section>
  );
}

function PermissionSection({ simulator: { location, services } }: SectionProps): ReactNode {
  const { access, promptAnswer } = useStore(location.store);

  /** On a phone the rider makes such a change in system settings, and the app reads it on their return. */
  function changeAccess(changes: Partial<LocationAccess>): void {
    location.store.setState({ access: { ...access, ...changes } });
    void refreshLocationAccess(services);
  }

  return (
    <section>
      <h2>Permissions</h2>
      <Select
        label="Location"
        options={["requestable", "granted", "denied"]}
        value={access.foreground}
        onChange={(foreground) => changeAccess({ foreground })}
      />
      {ACCESS_FLAGS.map(([flag, label]) => (
        <Checkbox
          key={flag}
          label={label}
          value={access[flag]}
          onChange={(value) => changeAccess({ [flag]: value })}
        />
      ))}
      <Select
        label="Answer to prompts"
        options={["allow", "deny"]}
        value={promptAnswer}
        onChange={(promptAnswer) => location.store.setState({ promptAnswer })}
      />
    </section>
  );
}

function SampleSection({ simulator }: SectionProps): ReactNode {
  const [isLoading, setIsLoading] = useState(false);

  async function loadSet(setName: SampleSetName): Promise<void> {
    setIsLoading(true);
    await simulator.loadSampleRides(setName).finally(() => setIsLoading(false));
    window.location.assign("/rides");
  }

  return (
    <section>
      <h2>{isLoading ? "Loading sample rides…" : "Sample rides"}</h2>
      {Object.entries(SAMPLE_SET_LABELS).map(([setName, label]) => (
        <button key={setName} disabled={isLoading} onClick={() => void loadSet(setName as SampleSetName)}>
          {label}
        </button>
      ))}
    </section>
  );
}
