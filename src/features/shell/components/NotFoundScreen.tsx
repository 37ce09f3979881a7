import Gauge from "lucide-react-native/icons/gauge";
import SignpostBig from "lucide-react-native/icons/signpost-big";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { MessageView } from "../../../components/MessageView";
import { Screen } from "../../../components/Screen";
import { navigateToSpeedometer } from "../../../components/ScreenHeader";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <MessageView
        icon={SignpostBig}
        title="Wrong turn"
        message="That link doesn’t lead anywhere in Tarmark."
      >
        <Button label="Go to speedometer" icon={Gauge} variant="primary" onPress={navigateToSpeedometer} />
      </MessageView>
    </Screen>
  );
}
