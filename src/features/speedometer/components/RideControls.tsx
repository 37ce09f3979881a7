import { impactAsync } from "expo-haptics";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { useRecording } from "../../../hooks/useRecording";
import { useServices } from "../../../hooks/useServices";
import { selectCanStartRide } from "../../../store/locationStore";
import { useDebouncedPress } from "../hooks/useDebouncedPress";
import { HoldButton } from "./HoldButton";

interface RideControlsProps {
  isFinishing: boolean;
  onStop: () => void;
}

/** Start, or Pause or Resume beside Stop. Fills its parent. */
export function RideControls({ isFinishing, onStop }: RideControlsProps): ReactNode {
  const { locationStore, recorder, startRide } = useServices();
  const status = useRecording(({ activeRide }) => activeRide?.status);
  const canStart = useStore(locationStore, selectCanStartRide);
  const debouncePress = useDebouncedPress();

  function runCommand(command: () => Promise<void>): void {
    debouncePress(() => {
      void impactAsync();
      void command();
    });
  }

  if (isFinishing) return <Button label="Saving…" isDisabled onPress={onStop} className="flex-1" />;
  if (!status) {
    return (
      <Button
        label="Start"
        isLabelLarge
        icon={Play}
        isIconFilled
        variant="primary"
        isDisabled={!canStart}
        onPress={() => runCommand(startRide)}
        className="flex-1"
      />
    );
  }

  const isPaused = status === "paused";
  return (
    <View className="flex-1 flex-row gap-4">
      <View className="flex-[4]">
        <Button
          label={isPaused ? "Resume" : "Pause"}
          icon={isPaused ? Play : Pause}
          isIconFilled
          variant={isPaused ? "primary" : "secondary"}
          onPress={() => runCommand(isPaused ? recorder.resume : recorder.pause)}
          className="flex-1"
        />
      </View>
      <View className="flex-[5]">
        <HoldButton label="Hold to stop" icon={Square} isIconFilled variant="danger" onHold={onStop} />
      </View>
    </View>
  );
}
