import { useCallback } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { convertFromSi, UNIT_SYSTEMS } from "../../../core/units";
import { useSettings } from "../../../hooks/useSettings";
import { computeFillFraction } from "../core/dialGeometry";
import { useSpeedSubscription } from "./useSpeedSubscription";

/** Most of the second between two fixes. With reduced motion on, Reanimated skips the animation. */
const FILL_ANIMATION = { duration: 800, easing: Easing.out(Easing.quad) };

/** The filled part of the dial, from 0 to 1, animated on the UI thread. */
export function useFillFraction(): SharedValue<number> {
  const dialMax = useSettings((settings) => settings.dialMax);
  const unit = useSettings((settings) => UNIT_SYSTEMS[settings.units].speed);
  const fraction = useSharedValue(0);

  useSpeedSubscription(
    useCallback(
      (speedMps) =>
        fraction.set(
          withTiming(computeFillFraction(convertFromSi(speedMps ?? 0, unit), dialMax), FILL_ANIMATION),
        ),
      [dialMax, fraction, unit],
    ),
  );
  return fraction;
}
