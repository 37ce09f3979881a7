import { saveTrackPointPages } from "../../src/services/repositories/trackPointRepository";
import type { ServiceContext } from "../../src/services/serviceContext";
import { saveDerivedRide } from "../../src/services/track/storeTrack";
import { generateTrackPages } from "./generateTrack";
import { SAMPLE_SETS, type SampleRide } from "./sampleSets";

export type SampleSetName = keyof typeof SAMPLE_SETS;

export function loadSampleRides(context: ServiceContext, setName: SampleSetName): Promise<void> {
  return storeSampleRides(context, SAMPLE_SETS[setName]);
}

/** Stores the rides as storeTrack does, but in one transaction, because 2,000 commits take minutes in a browser. */
export function storeSampleRides(context: ServiceContext, rides: readonly SampleRide[]): Promise<void> {
  return context.database.runTransaction(async (sql) => {
    for (const [index, { name, daysAgo, startTime, ...trackOptions }] of rides.entries()) {
      const startDate = new Date(context.clock.getTimeMs());
      startDate.setDate(startDate.getDate() - daysAgo);
      const startT = startDate.setHours(...startTime, 0, 0);
      const rideId = context.createUuid();
      const pages = saveTrackPointPages(
        sql,
        rideId,
        generateTrackPages({ seed: index, startT, ...trackOptions }),
      );
      await saveDerivedRide(context, sql, { rideId, name, pages });
    }
  });
}
