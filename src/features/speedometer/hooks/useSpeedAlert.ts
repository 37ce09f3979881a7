import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useCallback, useRef, useState } from "react";
import { UNIT_SYSTEMS } from "../../../core/units";
import { useSettings } from "../../../hooks/useSettings";
import { isSpeedAlertActive } from "../core/speedAlert";
import { useSpeedSubscription } from "./useSpeedSubscription";

/** Null while the alert is switched off. */
export function useSpeedLimitMps(): number | null {
  return useSettings((settings) => (settings.speedAlert ? settings.speedAlertMps : null));
}

/** True above the rider's alert speed. Gives one haptic each time that it becomes true. */
export function useSpeedAlert(): boolean {
  const limitMps = useSpeedLimitMps();
  const unit = useSettings((settings) => UNIT_SYSTEMS[settings.units].speed);
  const [isActive, setIsActive] = useState(false);
  const wasActiveRef = useRef(false);

  useSpeedSubscription(
    useCallback(
      (speedMps) => {
        const isNowActive =
          limitMps !== null && isSpeedAlertActive(wasActiveRef.current, speedMps, limitMps, unit);
        if (isNowActive === wasActiveRef.current) return;
        wasActiveRef.current = isNowActive;
        setIsActive(isNowActive);
        if (isNowActive) void notificationAsync(NotificationFeedbackType.Warning);
      },
      [limitMps, unit],
    ),
  );
  return isActive;
}
