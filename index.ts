import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { createElement } from "react";
import { deviceAppLifecycle } from "./src/adapters/deviceAppLifecycle";
import { getDeviceLocale } from "./src/adapters/deviceLocale";
import { createExpoScreenControl } from "./src/adapters/expoScreenControl";
import { createExpoSqlDriver } from "./src/adapters/expoSqlDriver";
import { expoFileCache } from "./src/adapters/files/expoFileCache";
import { createExpoFileExchange } from "./src/adapters/files/expoFileExchange";
import { createMapboxRouteMap } from "./src/adapters/map/mapboxRouteMap";
import { systemClock } from "./src/adapters/systemClock";
import { createTrackingPorts } from "./src/adapters/tracking/trackingPorts";
import { App } from "./src/App";
import { createServices } from "./src/services/createServices";

// The services live outside React, so a ride keeps recording while no screen is mounted.
const services = createServices({
  ...createTrackingPorts(deviceAppLifecycle),
  appLifecycle: deviceAppLifecycle,
  clock: systemClock,
  createUuid: randomUUID,
  fileCache: expoFileCache,
  fileExchange: createExpoFileExchange(),
  locale: getDeviceLocale(),
  screen: createExpoScreenControl(deviceAppLifecycle),
  sqlDriver: createExpoSqlDriver(),
});
const routeMap = createMapboxRouteMap();

registerRootComponent(() => createElement(App, { services, routeMap }));
