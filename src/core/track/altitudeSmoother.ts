/** At one point per second the window spans 15 s. */
const NEIGHBOR_COUNT = 7;
/** Sparser points get a window with fewer points, so that it does not flatten real hills. */
const MAX_NEIGHBOR_OFFSET_MS = 20_000;
/** One reversal within the window is a crest or a dip. More are noise. */
const MIN_NOISE_REVERSAL_COUNT = 2;

/** Holds running totals up to and including itself, so that the totals of a window are a difference. */
interface Sample {
  t: number;
  altM: number;
  altSumM: number;
  reversalCount: number;
  /** The latest change that was not zero. */
  changeM: number;
}

export interface AltitudeSmoother {
  addAltitude: (altM: number, t: number) => void;
  /** Emits the altitudes that still wait for later neighbors, and starts a new series. */
  flush: () => void;
}

/** Calls onAltitude once per altitude, in order: with a centered mean where they are noisy, else unchanged. */
export function createAltitudeSmoother(onAltitude: (altM: number) => void): AltitudeSmoother {
  let window: Sample[] = [];
  /** The index of the oldest sample that has not been emitted. */
  let centerIndex = 0;

  /** Emits each sample whose window would not include a next sample at nextT. */
  function emitCompleteSamples(nextT: number): void {
    for (let center = window[centerIndex]; center; center = window[centerIndex]) {
      if (isNeighbor(window.length - centerIndex, nextT - center.t)) return;
      while (window[0] && !isNeighbor(centerIndex, center.t - window[0].t)) {
        window.shift();
        centerIndex -= 1;
      }
      onAltitude(smoothAltitudeM(window, center));
      centerIndex += 1;
    }
  }

  return {
    addAltitude(altM, t) {
      emitCompleteSamples(t);
      window.push(createSample(altM, t, window[window.length - 1]));
    },
    flush() {
      emitCompleteSamples(Infinity);
      window = [];
      centerIndex = 0;
    },
  };
}

function isNeighbor(indexOffset: number, timeOffsetMs: number): boolean {
  return indexOffset <= NEIGHBOR_COUNT && timeOffsetMs <= MAX_NEIGHBOR_OFFSET_MS;
}

function createSample(altM: number, t: number, previous: Sample | undefined): Sample {
  if (!previous) return { t, altM, altSumM: altM, reversalCount: 0, changeM: 0 };
  const changeM = altM - previous.altM || previous.changeM;
  const reversalCount = previous.reversalCount + (changeM * previous.changeM < 0 ? 1 : 0);
  return { t, altM, altSumM: previous.altSumM + altM, reversalCount, changeM };
}

function smoothAltitudeM(window: readonly Sample[], center: Sample): number {
  const first = window[0] ?? center;
  const last = window[window.length - 1] ?? center;
  // A reversal involves three samples, so the first one within the window is counted at its third sample.
  const reversalCount = last.reversalCount - (window[1] ?? last).reversalCount;
  if (reversalCount < MIN_NOISE_REVERSAL_COUNT) return center.altM;
  return (last.altSumM - first.altSumM + first.altM) / window.length;
}
