/** At one point per second the window spans 15 s. */
const NEIGHBOR_COUNT = 7;
/** Sparser points get a window with fewer points, so that it does not flatten real hills. */
const MAX_NEIGHBOR_OFFSET_MS = 20_000;
/** One reversal within the window is a crest or a dip. More are noise. */
const MIN_NOISE_REVERSAL_COUNT = 2;

export interface AltitudeSample {
  t: number;
  altM: number;
}

export interface AltitudeSmoother {
  addSample: (sample: AltitudeSample) => void;
  /** Emits the samples that still wait for later neighbors, and starts a new series. */
  flush: () => void;
}

/** Calls onAltitude once per sample, in order: with a centered mean where the altitude is noisy, else unchanged. */
export function createAltitudeSmoother(onAltitude: (altM: number) => void): AltitudeSmoother {
  let window: AltitudeSample[] = [];
  let centerIndex = 0;

  function emitCenter(): void {
    const center = window[centerIndex];
    if (center) onAltitude(smoothAltitudeM(window, center));
    if (centerIndex < NEIGHBOR_COUNT) centerIndex += 1;
    else window.shift();
  }

  return {
    addSample(sample) {
      window.push(sample);
      if (window.length > centerIndex + NEIGHBOR_COUNT) emitCenter();
    },
    flush() {
      while (centerIndex < window.length) emitCenter();
      window = [];
      centerIndex = 0;
    },
  };
}

function smoothAltitudeM(window: readonly AltitudeSample[], center: AltitudeSample): number {
  let sumM = 0;
  let sampleCount = 0;
  let reversalCount = 0;
  let previousAltM = 0;
  let previousChangeM = 0;
  for (const { t, altM } of window) {
    if (t < center.t - MAX_NEIGHBOR_OFFSET_MS || t > center.t + MAX_NEIGHBOR_OFFSET_MS) continue;
    const changeM = sampleCount > 0 ? altM - previousAltM : 0;
    if (changeM * previousChangeM < 0) reversalCount += 1;
    if (changeM !== 0) previousChangeM = changeM;
    previousAltM = altM;
    sumM += altM;
    sampleCount += 1;
  }
  return reversalCount >= MIN_NOISE_REVERSAL_COUNT ? sumM / sampleCount : center.altM;
}
