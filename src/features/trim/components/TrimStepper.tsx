import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Figure } from "../../../components/Figure";
import { describeMeasurement } from "../../../core/quantityFormat";
import { useFormatter } from "../../../hooks/useFormatter";
import type { TrimEdge, TrimSelection } from "../hooks/useTrimSelection";

interface TrimStepperProps {
  edge: TrimEdge;
  selection: TrimSelection;
  onStep: (edge: TrimEdge, stepCount: number) => void;
}

/** Moves a handle by one step, which on a long ride is far less than a finger can. */
export function TrimStepper({ edge, selection, onStep }: TrimStepperProps): ReactNode {
  const stepCount = selection.stepCounts[edge];
  const cutDistance = useFormatter().formatDistance(stepCount * selection.stepM);
  const label = `Cut from ${edge}`;
  return (
    <View className="flex-row items-center gap-2">
      <Button
        label={`Cut less from the ${edge}`}
        icon={Minus}
        isLabelHidden
        isDisabled={stepCount === 0}
        onPress={() => onStep(edge, stepCount - 1)}
      />
      <View
        accessible
        aria-live="polite"
        aria-label={`${label}, ${describeMeasurement(cutDistance)}`}
        className="flex-1 items-center"
      >
        <AppText variant="overline" color="textSecondary" className="text-center">
          {label}
        </AppText>
        <Figure value={cutDistance.value} unit={cutDistance.unit} fontSizePt={28} />
      </View>
      <Button
        label={`Cut more from the ${edge}`}
        icon={Plus}
        isLabelHidden
        isDisabled={stepCount >= selection.maxStepCounts[edge]}
        onPress={() => onStep(edge, stepCount + 1)}
      />
    </View>
  );
}
