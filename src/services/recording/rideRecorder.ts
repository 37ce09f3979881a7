import type { Fix } from "../../core/fix";
import type { Ride } from "../../core/ride";
import { createDateFormatter } from "../../core/timeFormat";
import { MPS_PER_KMH } from "../../core/units";
import { createFixProcessor } from "../../features/recording/core/fixProcessor";
import { createFixTimeline } from "../../features/recording/core/fixTimeline";
import {
  createEmptyRide,
  createRideSession,
  getRideEndT,
  type RideSession,
  type RideSnapshot,
} from "../../features/recording/core/rideSession";
import { findOpenRide } from "../repositories/rideRepository";
import { listStops } from "../repositories/stopRepository";
import { findLastTrackPoint } from "../repositories/trackPointRepository";
import type { ServiceContext } from "../serviceContext";
import { createRideWriter, type RideWriter } from "./rideWriter";

/** Above this speed the rider is riding: editing is locked, and a manual pause is pointed out. */
const RIDING_SPEED_MPS = 10 * MPS_PER_KMH;

/**
 * Runs outside React and needs no timer. A command that does not apply in the current state does nothing,
 * which makes a double tap harmless. Each promise settles when the resulting write has been attempted.
 */
export interface RideRecorder {
  handleFixes: (fixes: Fix[]) => Promise<void>;
  /** Publishes the riding time and the age of the last fix, and flushes if that is due. */
  refresh: () => Promise<void>;
  flush: () => Promise<void>;
  start: () => Promise<void>;
  pause: () => Promise<void>;
  resume: () => Promise<void>;
  /** Finishes the active or interrupted ride. If it rejects, the ride stays as it was. */
  finish: () => Promise<Ride | null>;
  /** While true the ride is auto-paused, because no fix can arrive. */
  setSuspended: (isSuspended: boolean) => Promise<void>;
  loadInterruptedRide: () => Promise<void>;
  resumeInterruptedRide: () => Promise<void>;
}

interface Recording {
  session: RideSession;
  writer: RideWriter;
}

export function createRideRecorder(context: ServiceContext): RideRecorder {
  const { clock, createUuid, database, recordingStore, settingsStore } = context;
  const { formatDateTime } = createDateFormatter(context.locale);
  let timeline = createFixTimeline(clock.getTimeMs);
  let processor = createFixProcessor(timeline);
  let recording: Recording | null = null;
  let interruptedSnapshot: RideSnapshot | null = null;
  let isFinishing = false;
  let isPausedBySuspension = false;

  function createRecording(snapshot: RideSnapshot): Recording {
    const writer = createRideWriter(database);
    const getSettings = settingsStore.getState;
    const session = createRideSession(snapshot, {
      createUuid,
      getSettings,
      onPoint: writer.addPoint,
      onStop: writer.addStop,
    });
    return { session, writer };
  }

  function publishState(): void {
    const { speedMps, lastKnownSpeedMps, gpsQuality } = processor.getSignalState();
    const ride = recording?.session.getRide(timeline.getTimeMs());
    const activeRide = ride && {
      id: ride.id,
      status: ride.status,
      distanceM: ride.distanceM,
      movingTimeS: ride.movingTimeS,
      isWaitingForGps: !recording?.session.hasFix() && speedMps === null,
      isPausedWhileMoving: ride.status === "paused" && (speedMps ?? 0) > RIDING_SPEED_MPS,
    };
    recordingStore.setState({
      speedMps,
      gpsQuality,
      activeRide: activeRide ?? null,
      interruptedRide: interruptedSnapshot?.ride ?? null,
      isEditingLocked: recording !== null && (lastKnownSpeedMps ?? 0) > RIDING_SPEED_MPS,
      isStorageFailing: recording?.writer.isFailingRepeatedly() ?? false,
    });
  }

  /** Applies a change to the active ride, publishes the result, and writes it when that is due. */
  async function updateRide(
    change: (session: RideSession, t: number) => void,
    isFlushForced = false,
  ): Promise<void> {
    if (!recording || isFinishing) return publishState();
    const { session, writer } = recording;
    change(session, timeline.getTimeMs());
    const ride = session.getRide(timeline.getTimeMs());
    const write = isFlushForced || writer.isFlushDue(ride) ? writer.flush(ride) : null;
    publishState();
    await write?.then(publishState);
  }

  function resumeIfAutoPaused(session: RideSession, t: number): void {
    if (session.getStatus() === "autoPaused") session.resume(t);
  }

  async function finishRecording({ session, writer }: Recording, endT: number): Promise<Ride> {
    isFinishing = true;
    try {
      const ride = await writer.finish(session.getRide(endT), session.getOpenStop());
      recording = null;
      interruptedSnapshot = null;
      return ride;
    } finally {
      isFinishing = false;
      publishState();
    }
  }

  /** A new ride starts on the system clock, even if that clock has stepped since launch. */
  function resetShiftedTimeline(): void {
    if (!timeline.isShifted()) return;
    timeline = createFixTimeline(clock.getTimeMs);
    processor = createFixProcessor(timeline);
  }

  settingsStore.subscribe((settings, previousSettings) => {
    if (previousSettings.autoPause && !settings.autoPause) void updateRide(resumeIfAutoPaused);
  });

  return {
    handleFixes(fixes) {
      const acceptedFixes = fixes.flatMap(processor.processFix);
      return updateRide((session) => acceptedFixes.forEach(session.addFix));
    },
    refresh: () => updateRide(() => undefined),
    flush: () => updateRide(() => undefined, true),
    async start() {
      if (recording || interruptedSnapshot) return;
      resetShiftedTimeline();
      const startedAt = timeline.getTimeMs();
      const ride = createEmptyRide(createUuid(), formatDateTime(startedAt), startedAt);
      recording = createRecording({ ride, stops: [], lastPoint: null });
      await updateRide(() => undefined, true);
    },
    pause: () => updateRide((session, t) => session.pause(t, "paused")),
    resume: () => updateRide((session, t) => session.resume(t)),
    async finish() {
      if (isFinishing) return null;
      if (recording) return finishRecording(recording, timeline.getTimeMs());
      if (!interruptedSnapshot) return null;
      return finishRecording(createRecording(interruptedSnapshot), getRideEndT(interruptedSnapshot.ride));
    },
    setSuspended: (isSuspended) =>
      updateRide((session, t) => {
        if (isSuspended && session.getStatus() === "recording") {
          session.pause(t, "autoPaused");
          isPausedBySuspension = true;
        } else if (!isSuspended && isPausedBySuspension) {
          resumeIfAutoPaused(session, t);
          isPausedBySuspension = false;
        }
      }),
    async loadInterruptedRide() {
      const ride = await findOpenRide(database);
      if (!ride) return;
      const stops = await listStops(database, ride.id);
      interruptedSnapshot = { ride, stops, lastPoint: await findLastTrackPoint(database, ride.id) };
      publishState();
    },
    async resumeInterruptedRide() {
      if (!interruptedSnapshot || isFinishing) return;
      const interruptedAt = getRideEndT(interruptedSnapshot.ride);
      timeline.advanceTo(interruptedAt);
      recording = createRecording(interruptedSnapshot);
      interruptedSnapshot = null;
      await updateRide((session, t) => {
        session.pause(interruptedAt, "autoPaused");
        session.resume(t);
      });
    },
  };
}
