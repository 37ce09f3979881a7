import Scissors from "lucide-react-native/icons/scissors";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ErrorNote } from "../../../components/Note";
import { navigateBack } from "../../../components/ScreenHeader";
import { getUserMessage } from "../../../core/userFacingError";
import { useFormatter } from "../../../hooks/useFormatter";
import type { RideDetail } from "../../../services/rideDetail";
import { MIN_TOUCH_TARGET_PT } from "../../../theme/tokens";
import { MapLayout } from "../../map/components/MapLayout";
import { ChartError, ChartSpinner } from "../../rideDetail/components/ChartPlaceholder";
import { DistanceChart } from "../../rideDetail/components/DistanceChart";
import { StatisticFigure } from "../../rideDetail/components/StatisticTiles";
import { formatRideStatistics } from "../../rideDetail/core/rideStatistics";
import { useRideProfile } from "../../rideDetail/hooks/useRideProfile";
import { useTrimPreview } from "../hooks/useTrimPreview";
import { useTrimSelection, type TrimEdge } from "../hooks/useTrimSelection";
import { TrimConfirmation } from "./TrimConfirmation";
import { TrimHandle } from "./TrimHandle";
import { TrimMap } from "./TrimMap";
import { TrimStepper } from "./TrimStepper";

const EDGES: TrimEdge[] = ["start", "end"];
/** The plot is then two grips high. */
const CHART_HEIGHT_PT = 162;
/** Leaves room for every control on a phone of ordinary size. */
const MAP_HEIGHT_FRACTION = 0.25;

export function TrimEditor({ detail: { ride, route } }: { detail: RideDetail }): ReactNode {
  const { profile, isError, retry } = useRideProfile(ride);
  const selection = useTrimSelection(ride.distanceM);
  const { trimmedRide, isCurrent, error } = useTrimPreview(ride, selection);
  const statistics = formatRideStatistics(trimmedRide, useFormatter());
  const cursorDistanceM = useSharedValue<number | null>(null);
  const [focusedEdge, setFocusedEdge] = useState<TrimEdge | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function moveHandle(edge: TrimEdge, stepCount: number): void {
    selection.setStepCount(edge, stepCount);
    setFocusedEdge(null);
  }

  /** One step is invisible on a map of the whole ride, so the map moves in on the cut. */
  function stepHandle(edge: TrimEdge, stepCount: number): void {
    selection.setStepCount(edge, stepCount);
    setFocusedEdge(edge);
  }

  return (
    <MapLayout
      mapHeightFraction={MAP_HEIGHT_FRACTION}
      map={
        <TrimMap
          route={route}
          selection={selection}
          focusedEdge={focusedEdge}
          cursorDistanceM={cursorDistanceM}
        />
      }
    >
      {isError ? (
        <ChartError onRetry={retry} />
      ) : (
        <Card className="pb-1 pt-3">
          <View aria-busy={!isCurrent} className={`flex-row gap-3 px-4 ${isCurrent ? "" : "opacity-50"}`}>
            <StatisticFigure statistic={statistics.distance} className="flex-1" />
            <StatisticFigure statistic={statistics.ridingTime} className="flex-1" />
          </View>
          {profile?.speed ? (
            <DistanceChart
              series={profile.speed}
              color="route"
              heightPt={CHART_HEIGHT_PT}
              sideMarginPt={MIN_TOUCH_TARGET_PT / 2}
            >
              {(plot) =>
                EDGES.map((edge) => (
                  <TrimHandle
                    key={edge}
                    edge={edge}
                    plot={plot}
                    selection={selection}
                    cursorDistanceM={cursorDistanceM}
                    onMove={moveHandle}
                  />
                ))
              }
            </DistanceChart>
          ) : (
            <ChartSpinner heightPt={CHART_HEIGHT_PT} />
          )}
        </Card>
      )}
      {EDGES.map((edge) => (
        <TrimStepper key={edge} edge={edge} selection={selection} onStep={stepHandle} />
      ))}
      {error && (
        <ErrorNote
          text={getUserMessage(error, "The new figures couldn’t be worked out. Move a handle to try again.")}
        />
      )}
      <Button
        label="Trim ride"
        icon={Scissors}
        variant="primary"
        isDisabled={!selection.hasCut || !isCurrent}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <TrimConfirmation
          ride={ride}
          trimmedRide={trimmedRide}
          range={selection.range}
          onClose={() => setIsConfirming(false)}
          onTrimmed={navigateBack}
        />
      )}
    </MapLayout>
  );
}
