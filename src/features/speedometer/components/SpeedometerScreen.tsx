import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRecording } from "../../../hooks/useRecording";
import { MIN_TOUCH_TARGET_PT } from "../../../theme/tokens";
import { computePanelLayout } from "../core/panelLayout";
import { useDialDevices } from "../hooks/useDialDevices";
import { useFinishRide } from "../hooks/useFinishRide";
import { useSpeedAlert } from "../hooks/useSpeedAlert";
import { useSpeedometerWarning } from "../hooks/useSpeedometerWarning";
import { Dial } from "./Dial";
import { FinishRideSheet } from "./FinishRideSheet";
import { LiveFigures } from "./LiveFigures";
import { RideControls } from "./RideControls";
import { SpeedometerLayout } from "./SpeedometerLayout";
import { StatusRow } from "./StatusRow";
import { Toolbar } from "./Toolbar";
import { UnlockControl } from "./UnlockControl";
import { WarningBanner } from "./WarningBanner";
import { WindscreenView } from "./WindscreenView";

const BUTTON_GAP_PT = 16;

export function SpeedometerScreen(): ReactNode {
  const [mode, setMode] = useState<"normal" | "touchLock" | "windscreen">("normal");
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isRideActive = useRecording((state) => state.activeRide !== null);
  const isAlertActive = useSpeedAlert();
  const warning = useSpeedometerWarning();
  const finishRide = useFinishRide();
  useDialDevices();

  if (mode === "windscreen")
    return <WindscreenView isAlertActive={isAlertActive} onExit={() => setMode("normal")} />;

  const layout = computePanelLayout(
    width - left - right,
    height - top - bottom,
    Math.min(width, height),
    warning !== null,
  );
  const details = (
    <>
      {isRideActive && <LiveFigures fontSizePt={layout.figureSizePt} />}
      {warning && <WarningBanner warning={warning} isTouchLocked={mode === "touchLock"} />}
    </>
  );
  // One height for both sets of controls, so that the touch lock does not move the dial.
  const controls = (
    <View
      style={{ height: layout.mainButtonHeightPt + BUTTON_GAP_PT + MIN_TOUCH_TARGET_PT, gap: BUTTON_GAP_PT }}
    >
      {mode === "touchLock" ? (
        <UnlockControl onUnlock={() => setMode("normal")} />
      ) : (
        <>
          <RideControls isFinishing={finishRide.isPending} onStop={() => finishRide.mutate(null)} />
          <Toolbar onLock={() => setMode("touchLock")} onMirror={() => setMode("windscreen")} />
        </>
      )}
    </View>
  );

  return (
    <>
      <SpeedometerLayout
        layout={layout}
        status={<StatusRow />}
        dial={<Dial isAlertActive={isAlertActive} />}
        details={details}
        controls={controls}
      />
      <FinishRideSheet finishRide={finishRide} />
    </>
  );
}
