import { useEffect } from "react";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useServices } from "../../../hooks/useServices";
import { useSettings } from "../../../hooks/useSettings";

/** Asks for GPS and keeps the screen awake while the dial can be seen. A covered screen stays mounted. */
export function useDialDevices(): void {
  const { locationStore, screen } = useServices();
  const isVisible = useIsScreenVisible();
  const keepAwake = useSettings((settings) => settings.keepAwake);

  useEffect(() => {
    if (!isVisible) return;
    locationStore.setState({ isDialVisible: true });
    return () => locationStore.setState({ isDialVisible: false });
  }, [isVisible, locationStore]);

  useEffect(() => {
    if (!isVisible || !keepAwake) return;
    void screen.setKeepAwake(true);
    return () => void screen.setKeepAwake(false);
  }, [isVisible, keepAwake, screen]);
}
