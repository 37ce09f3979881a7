import Gauge from "lucide-react-native/icons/gauge";
import Import from "lucide-react-native/icons/import";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { MessageView } from "../../../components/MessageView";
import { navigateToSpeedometer } from "../../../components/ScreenHeader";
import { SHEET_ACTION_CLASSES, SheetActions } from "../../../components/Sheet";
import type { Route } from "../../../core/route";
import { RouteDrawing } from "../../map/components/RouteDrawing";

const ILLUSTRATION_SIZE_PT = 96;

/** A road with hairpins that narrow towards the top. */
const ILLUSTRATION_ROUTE: Route = [
  Array.from({ length: 81 }, (_, index) => {
    const fraction = index / 80;
    const lon = 0.35 * fraction - (0.5 - 0.33 * fraction) * Math.cos(5 * Math.PI * fraction);
    return {
      lat: fraction * (1.3 - 0.3 * fraction) + 0.03 * Math.sin(10 * Math.PI * fraction),
      lon,
      speedMps: 0,
      distanceM: 0,
    };
  }),
];

export function EmptyRideList({ onImport }: { onImport: () => void }): ReactNode {
  return (
    <MessageView
      illustration={
        <RouteDrawing
          route={ILLUSTRATION_ROUTE}
          widthPt={ILLUSTRATION_SIZE_PT}
          heightPt={ILLUSTRATION_SIZE_PT}
        />
      }
      title="No rides yet — press Start on the speedometer."
    >
      <SheetActions>
        <Button
          label="Go to speedometer"
          icon={Gauge}
          variant="primary"
          onPress={navigateToSpeedometer}
          className={SHEET_ACTION_CLASSES}
        />
        <Button label="Import GPX" icon={Import} onPress={onImport} className={SHEET_ACTION_CLASSES} />
      </SheetActions>
    </MessageView>
  );
}
