import { MAX_RIDE_NAME_LENGTH } from "../../../core/ride";

/** One line, without the control characters that pasted text can hold. */
export function normalizeRideName(text: string): string {
  return text.replace(/[\p{Cc} ]+/gu, " ").trim();
}

/** Counts code points, as the database's constraint does. */
export function countNameCharacters(text: string): number {
  return [...normalizeRideName(text)].length;
}

/** Why text cannot be a ride's name, in the rider's words, or null if it can. */
export function findNameError(text: string): string | null {
  const characterCount = countNameCharacters(text);
  if (characterCount === 0) return "Enter a name for this ride.";
  if (characterCount > MAX_RIDE_NAME_LENGTH) return `Use ${MAX_RIDE_NAME_LENGTH} characters or fewer.`;
  return null;
}
