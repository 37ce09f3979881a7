import { createStore, type StoreApi } from "zustand/vanilla";
import type { Fix } from "../../src/core/fix";
import { MPS_PER_KMH } from "../../src/core/units";
import { movePosition } from "../drives/buildDrive";

export interface VehicleState {
  /** While true, the script sets the speed, the heading and the climb rate each second. */
  isScripted: boolean;
  scriptTimeS: number;
  speedKmh: number;
  headingDegrees: number;
  climbRateMps: number;
  accuracyM: number;
  hasSignal: boolean;
  lat: number;
  lon: number;
  altM: number;
}

export interface SimulatedVehicle {
  store: StoreApi<VehicleState>;
  /** Moves for one second. Returns the fix at time t, or null without a signal. */
  advanceOneSecond: (t: number) => Fix | null;
}

/** A winding, hilly road: each quantity is a sum of waves with unrelated periods. */
function getScriptedMotion(
  timeS: number,
): Pick<VehicleState, "speedKmh" | "headingDegrees" | "climbRateMps"> {
  return {
    speedKmh: Math.round(74 + 34 * Math.sin(timeS / 19) + 12 * Math.sin(timeS / 5.3)),
    headingDegrees: 60 + 70 * Math.sin(timeS / 41) + 45 * Math.sin(timeS / 7.7),
    climbRateMps: 0.8 * Math.sin(timeS / 67),
  };
}

export function createSimulatedVehicle(): SimulatedVehicle {
  const store = createStore<VehicleState>(() => ({
    ...getScriptedMotion(0),
    isScripted: true,
    scriptTimeS: 0,
    accuracyM: 5,
    hasSignal: true,
    lat: 46.55,
    lon: 11.78,
    altM: 900,
  }));

  return {
    store,
    advanceOneSecond(t) {
      const { isScripted, scriptTimeS } = store.getState();
      if (isScripted) store.setState({ ...getScriptedMotion(scriptTimeS + 1), scriptTimeS: scriptTimeS + 1 });

      const state = store.getState();
      const speedMps = state.speedKmh * MPS_PER_KMH;
      const { lat, lon } = movePosition(state, speedMps, state.headingDegrees);
      const altM = state.altM + state.climbRateMps;
      store.setState({ lat, lon, altM });
      return state.hasSignal
        ? { t, lat, lon, mslAltM: altM, ellipsoidAltM: null, speedMps, accuracyM: state.accuracyM }
        : null;
    },
  };
}
