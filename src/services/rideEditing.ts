import { UserFacingError } from "../core/userFacingError";
import { findNameError, normalizeRideName } from "../features/rides/core/rideName";
import { removeRideFiles } from "./cachePaths";
import { deleteRideRecords, findRide, updateRideName } from "./repositories/rideRepository";
import type { ServiceContext } from "./serviceContext";

export async function renameRide({ database }: ServiceContext, rideId: string, name: string): Promise<void> {
  const nameError = findNameError(name);
  if (nameError) throw new UserFacingError(nameError);
  await updateRideName(database, rideId, normalizeRideName(name));
}

/** Removes a finished ride from the database and the cache, and returns its space to the system. */
export async function deleteRide({ database, fileCache }: ServiceContext, rideId: string): Promise<void> {
  const ride = await findRide(database, rideId);
  if (ride && ride.status !== "finished") throw new UserFacingError("Stop this ride before you delete it.");
  await removeRideFiles(fileCache, rideId);
  await database.runTransaction((sql) => deleteRideRecords(sql, rideId));
  await database.truncateWal();
}
