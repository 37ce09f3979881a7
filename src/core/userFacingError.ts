/** An error whose message is written for the rider. Screens never show the message of any other error. */
export class UserFacingError extends Error {
  override name = "UserFacingError";
}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
