import type { ReactNode } from "react";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";
import { convertFromSi, UNIT_SYSTEMS } from "../../../core/units";
import { useSettings } from "../../../hooks/useSettings";
import { useTheme } from "../../../theme/ThemeScope";
import { FONT_FAMILIES } from "../../../theme/tokens";
import {
  computeArcLength,
  computeFillFraction,
  createArcPath,
  createDialTicks,
  getDialAngleDegrees,
  getDialPoint,
  type DialTick,
} from "../core/dialGeometry";
import type { ViewBox } from "../core/dialLayout";
import { useFillFraction } from "../hooks/useFillFraction";
import { useSpeedLimitMps } from "../hooks/useSpeedAlert";

// In the units of the view box.
const INNER_RADIUS = 144;
const OUTER_RADIUS = 167;
const RIM_RADIUS = 170;
const LABEL_RADIUS = 186;
const LABEL_FONT_SIZE = 17;
const ALERT_DISC_RADIUS = 141;

const ARC_RADIUS = (INNER_RADIUS + OUTER_RADIUS) / 2;
const ARC_LENGTH = computeArcLength(ARC_RADIUS);
const ARC_PROPS = { d: createArcPath(ARC_RADIUS), strokeWidth: OUTER_RADIUS - INNER_RADIUS, fill: "none" };
/** A wedge across the arc, at the top of the dial until it is rotated. */
const LIMIT_MARKER_PATH = `M-11 ${-RIM_RADIUS}H11L0 ${-INNER_RADIUS + 2}Z`;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DialRingProps {
  viewBox: ViewBox;
  ptPerUnit: number;
  hasLabels: boolean;
  isAlertActive: boolean;
}

export function DialRing({ viewBox, ptPerUnit, hasLabels, isAlertActive }: DialRingProps): ReactNode {
  const { colors } = useTheme();
  const dialMax = useSettings((settings) => settings.dialMax);
  const unit = useSettings((settings) => UNIT_SYSTEMS[settings.units].speed);
  const limitMps = useSpeedLimitMps();
  const fraction = useFillFraction();
  const fillProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - fraction.get()) }));

  const ticks = createDialTicks(dialMax);
  const { x, y, width, height } = viewBox;
  return (
    <Svg
      aria-hidden
      width={width * ptPerUnit}
      height={height * ptPerUnit}
      viewBox={`${x} ${y} ${width} ${height}`}
    >
      {isAlertActive && <Circle r={ALERT_DISC_RADIUS} fill={colors.alertFill} />}
      <Path d={createArcPath(RIM_RADIUS)} stroke={colors.outline} strokeWidth={2} fill="none" />
      <Path {...ARC_PROPS} stroke={colors.dialTrack} />
      <AnimatedPath
        {...ARC_PROPS}
        testID="dial-fill"
        stroke={isAlertActive ? colors.danger : colors.dialFill}
        strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
        animatedProps={fillProps}
      />
      {ticks.slice(1, -1).map((tick) => (
        <TickGap key={tick.speed} tick={tick} />
      ))}
      {hasLabels &&
        ticks.filter((tick) => tick.isLabelled).map((tick) => <TickLabel key={tick.speed} tick={tick} />)}
      {limitMps !== null && (
        <Path
          testID="speed-limit-marker"
          d={LIMIT_MARKER_PATH}
          transform={`rotate(${getDialAngleDegrees(computeFillFraction(convertFromSi(limitMps, unit), dialMax))})`}
          fill={colors.text}
          stroke={colors.background}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

function TickGap({ tick }: { tick: DialTick }): ReactNode {
  const { colors } = useTheme();
  const inner = getDialPoint(tick.fraction, INNER_RADIUS - 1);
  const outer = getDialPoint(tick.fraction, OUTER_RADIUS + 1);
  const strokeWidth = tick.isLabelled ? 4 : 1.5;
  return (
    <Line
      x1={inner.x}
      y1={inner.y}
      x2={outer.x}
      y2={outer.y}
      stroke={colors.background}
      strokeWidth={strokeWidth}
    />
  );
}

function TickLabel({ tick }: { tick: DialTick }): ReactNode {
  const { colors } = useTheme();
  const { x, y } = getDialPoint(tick.fraction, LABEL_RADIUS);
  return (
    <SvgText
      x={x}
      // Half the height of a digit, from the baseline to its centre.
      y={y + LABEL_FONT_SIZE * 0.35}
      textAnchor="middle"
      fontFamily={FONT_FAMILIES.figure}
      fontSize={LABEL_FONT_SIZE}
      fill={colors.textSecondary}
    >
      {tick.speed}
    </SvgText>
  );
}
