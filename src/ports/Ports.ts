import type { Locale } from "../core/locale";
import type { AppLifecycle } from "./AppLifecycle";
import type { Clock } from "./Clock";
import type { FileCache } from "./FileCache";
import type { FileExchange } from "./FileExchange";
import type { LocationProvider } from "./LocationProvider";
import type { LockScreenDisplay } from "./LockScreenDisplay";
import type { ScreenControl } from "./ScreenControl";
import type { SqlDriver } from "./SqlDriver";

/** What an entry point passes to createServices. RouteMap renders, so it goes to the root component instead. */
export interface Ports {
  appLifecycle: AppLifecycle;
  clock: Clock;
  createUuid: () => string;
  fileCache: FileCache;
  fileExchange: FileExchange;
  locale: Locale;
  location: LocationProvider;
  lockScreen: LockScreenDisplay;
  screen: ScreenControl;
  sqlDriver: SqlDriver;
}
