import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ErrorNote } from "../../../components/Note";
import { useTheme } from "../../../theme/ThemeScope";

export function ChartSpinner({ heightPt }: { heightPt: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the chart"
      className="justify-center"
      style={{ height: heightPt }}
    >
      <ActivityIndicator color={colors.textSecondary} />
    </View>
  );
}

export function ChartError({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <ErrorNote text="The ride’s track couldn’t be read." />
      <Button label="Try again" icon={RotateCw} onPress={onRetry} />
    </Card>
  );
}
