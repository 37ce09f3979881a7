import type { LocationProvider } from "../../ports/LocationProvider";

/** The half of LocationProvider that delivers fixes. */
export type FixSource = Pick<LocationProvider, "setFixListener" | "setTrackingMode">;

/** The half of LocationProvider that reads and requests access. */
export type LocationPermissions = Omit<LocationProvider, keyof FixSource>;
