import { memo, type ReactNode } from "react";
import { Text, View } from "react-native";
import { Area, CartesianChart, Line } from "victory-native";
import { useTheme } from "../../../theme/ThemeScope";
import type { ColorToken } from "../../../theme/tokens";
import { MeasuredView } from "../../map/components/MeasuredView";
import type { Size } from "../../map/core/viewport";
import type { ChartSeries } from "../core/chartSeries";

export const CHART_HEIGHT_PT = 132;
const Y_AXIS_WIDTH_PT = 44;
const RIGHT_MARGIN_PT = 16;
const X_AXIS_HEIGHT_PT = 24;
const TOP_MARGIN_PT = 10;
const UNIT_DOMAIN: Record<"x" | "y", [number, number]> = { x: [0, 1], y: [0, 1] };
const NO_AXES = [{ lineWidth: 0 }];
const LABEL_CLASSES = "absolute font-label text-[12px] leading-[16px] text-textSecondary";
const MAX_LABEL_FONT_SCALE = 1.15;

/** The area in which the series is drawn, relative to the chart. */
export interface Plot extends Size {
  leftPt: number;
  topPt: number;
}

interface DistanceChartProps {
  series: ChartSeries;
  color: ColorToken;
  heightPt?: number;
  /** Replaces the labels of the y axis with an empty margin of this width on both sides. */
  sideMarginPt?: number;
  /** Draws over the whole chart. */
  children: (plot: Plot) => ReactNode;
}

/** A series over distance. Its labels are React Native text, so they use the app's fonts and number format. */
export function DistanceChart(props: DistanceChartProps): ReactNode {
  const { series, color, heightPt = CHART_HEIGHT_PT, sideMarginPt, children } = props;
  const leftPt = sideMarginPt ?? Y_AXIS_WIDTH_PT;
  const rightPt = sideMarginPt ?? RIGHT_MARGIN_PT;
  return (
    <View style={{ height: heightPt }}>
      <MeasuredView>
        {({ widthPt }) => {
          const plot = {
            leftPt,
            topPt: TOP_MARGIN_PT,
            widthPt: widthPt - leftPt - rightPt,
            heightPt: heightPt - TOP_MARGIN_PT - X_AXIS_HEIGHT_PT,
          };
          return (
            <>
              <View
                aria-hidden
                className="pointer-events-none absolute"
                style={{ left: plot.leftPt, top: plot.topPt, width: plot.widthPt, height: plot.heightPt }}
              >
                <Axes
                  hasYLabels={sideMarginPt === undefined}
                  series={series}
                  widthPt={plot.widthPt}
                  heightPt={plot.heightPt}
                />
                <SeriesCanvas series={series} color={color} widthPt={plot.widthPt} heightPt={plot.heightPt} />
              </View>
              {children(plot)}
            </>
          );
        }}
      </MeasuredView>
    </View>
  );
}

function Axes(props: { series: ChartSeries; hasYLabels: boolean } & Size): ReactNode {
  const { series, hasYLabels, widthPt, heightPt } = props;
  return (
    <>
      {series.yTicks.map(({ fraction, label }) => (
        <View
          key={fraction}
          className="absolute inset-x-0 h-px bg-border"
          style={{ top: (1 - fraction) * heightPt }}
        >
          {hasYLabels && (
            <Text
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              className={`${LABEL_CLASSES} -left-14 -top-2 h-5 w-[50px] text-right`}
            >
              {label}
            </Text>
          )}
        </View>
      ))}
      {series.xTicks.map(({ fraction, label }) => (
        <Text
          key={fraction}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          className={`${LABEL_CLASSES} -ml-10 mt-1.5 w-20 text-center`}
          style={{ left: fraction * widthPt, top: heightPt }}
        >
          {label}
        </Text>
      ))}
    </>
  );
}

const SeriesCanvas = memo(function SeriesCanvas(
  props: { series: ChartSeries; color: ColorToken } & Size,
): ReactNode {
  const { series, widthPt, heightPt } = props;
  const color = useTheme().colors[props.color];
  return (
    <CartesianChart
      data={series.points}
      xKey="x"
      yKeys={["y"]}
      domain={UNIT_DOMAIN}
      yAxis={NO_AXES}
      explicitSize={{ width: widthPt, height: heightPt }}
    >
      {({ points, chartBounds }) => (
        <>
          <Area points={points.y} y0={chartBounds.bottom} color={color} opacity={0.18} connectMissingData />
          <Line points={points.y} color={color} strokeWidth={2} strokeJoin="round" connectMissingData />
        </>
      )}
    </CartesianChart>
  );
});
