import { UserFacingError } from "../../../core/userFacingError";

/** The message is for the rider, and reason is the technical cause. */
export function createDamagedBackupError(reason: unknown): UserFacingError {
  return new UserFacingError(
    "This backup is damaged or incomplete, so nothing was restored. Copy the file again, or choose another backup.",
    { cause: reason },
  );
}

export function createNotBackupError(): UserFacingError {
  return new UserFacingError("This isn’t a Tarmark backup. Choose the zip file that Tarmark made.");
}

export function createNewerBackupError(): UserFacingError {
  return new UserFacingError(
    "This backup was made by a newer version of Tarmark. Update the app, then restore it again.",
  );
}

export function createOversizedBackupError(): UserFacingError {
  return new UserFacingError(
    "This file is too large to be a Tarmark backup. The limit is 4 GB, or 10 GB unpacked.",
  );
}

export function createOversizedLibraryError(): UserFacingError {
  return new UserFacingError(
    "Your rides don’t fit in one backup, which holds 20,000 rides or about 11,000 hours. Export and delete some rides first.",
  );
}
