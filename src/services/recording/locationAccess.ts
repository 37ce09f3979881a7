import { shallow } from "zustand/vanilla/shallow";
import type { AppLifecycle } from "../../ports/AppLifecycle";
import type { ServiceContext } from "../serviceContext";
import { updateSettings } from "../settings";

/** Never rejects: if the system does not answer, the previous value stays. */
export async function refreshLocationAccess({ location, locationStore }: ServiceContext): Promise<void> {
  const access = await location.getAccess().catch(() => null);
  if (access && !shallow(access, locationStore.getState().access)) locationStore.setState({ access });
}

/** A prompt that fails to open counts as a refusal, which the banners already explain. */
async function requestPermission(context: ServiceContext, request: () => Promise<void>): Promise<void> {
  await request().catch(() => undefined);
  await waitUntilActive(context.appLifecycle);
  await refreshLocationAccess(context);
}

/** Android shows a permission prompt over a paused activity, and "Allow all the time" in system settings. */
function waitUntilActive(appLifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    if (appLifecycle.isActive()) return resolve();
    const unsubscribe = appLifecycle.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function requestForegroundAccess(context: ServiceContext): Promise<void> {
  return requestPermission(context, context.location.requestForegroundPermission);
}

/** Asks once, at the first Start. Later the banners lead to system settings instead. */
export async function requestRecordingAccess(context: ServiceContext): Promise<void> {
  const { location, locationStore, settingsStore } = context;
  if (settingsStore.getState().backgroundPermissionRequested) return;
  // If the write fails, the only effect is another prompt after the next launch.
  await updateSettings(context, { backgroundPermissionRequested: true }).catch(() => undefined);
  const { access } = locationStore.getState();
  if (!access?.isNotificationGranted)
    await requestPermission(context, location.requestNotificationPermission);
  if (!access?.isBackgroundGranted) await requestPermission(context, location.requestBackgroundPermission);
}
