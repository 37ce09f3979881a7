import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { useFormatter } from "../../../hooks/useFormatter";
import { buildChartText } from "../core/chartText";
import type { RideProfile } from "../hooks/useRideProfile";
import { ChartCursor } from "./ChartCursor";
import { ChartSpinner } from "./ChartPlaceholder";
import { CursorReadout } from "./CursorReadout";
import { CHART_HEIGHT_PT, DistanceChart } from "./DistanceChart";

const CHARTS = {
  speed: {
    title: "Speed",
    emptyText: "No speed data",
    color: "route",
    field: "speedMps",
    format: "formatSpeed",
  },
  elevation: {
    title: "Elevation",
    emptyText: "No elevation data",
    color: "elevation",
    field: "altM",
    format: "formatElevation",
  },
} as const;

interface ProfileCardProps {
  kind: keyof typeof CHARTS;
  /** Null while it loads. */
  profile: RideProfile | null;
  sampleIndex: SharedValue<number | null>;
}

export function ProfileCard({ kind, profile, sampleIndex }: ProfileCardProps): ReactNode {
  const { title, emptyText, color, field, format } = CHARTS[kind];
  const { formatDistance, [format]: formatValue } = useFormatter();
  const series = profile?.[kind];
  const text = useMemo(
    () =>
      profile &&
      series &&
      buildChartText({ title, series, samples: profile.samples, field, formatValue, formatDistance }),
    [profile, series, title, field, formatValue, formatDistance],
  );

  return (
    <Card className="gap-1 pb-2 pt-3">
      <View className="flex-row items-center gap-2 px-4">
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {text && (
          <CursorReadout
            testID={`${kind}-readout`}
            texts={text.readouts}
            hint="Drag to explore"
            sampleIndex={sampleIndex}
          />
        )}
      </View>
      {!profile && <ChartSpinner heightPt={CHART_HEIGHT_PT} />}
      {profile && !series && (
        <AppText color="textSecondary" className="px-4 py-6 text-center">
          {emptyText}
        </AppText>
      )}
      {series && text && (
        <View accessible role="img" aria-label={text.summary} className="px-1">
          <DistanceChart series={series} color={color}>
            {(plot) => <ChartCursor testID={kind} series={series} plot={plot} sampleIndex={sampleIndex} />}
          </DistanceChart>
        </View>
      )}
    </Card>
  );
}
