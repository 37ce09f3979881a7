/** Options of an operation that can take seconds, such as an export or a restore. */
export interface OperationOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class CancellationError extends Error {
  override name = "CancellationError";
}

/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError("The operation's signal was aborted");
}
