import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { CancellationError, type OperationOptions } from "../core/operation";

export interface Operation<Input, Result> {
  /** A cancelled operation is idle again. */
  status: "idle" | "pending" | "success" | "error";
  /** From 0 to 1, or null until the operation reports any. */
  progress: number | null;
  result: Result | undefined;
  error: unknown;
  /** Does nothing while the operation is running. */
  start: (input: Input) => void;
  cancel: () => void;
  reset: () => void;
}

/** Runs a service function that reports progress and can be cancelled. Unmounting cancels it. */
export function useOperation<Result, Input = void>(
  runOperation: (options: OperationOptions, input: Input) => Promise<Result>,
): Operation<Input, Result> {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const mutation = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      // Whole percents limit an operation to 100 renders.
      runOperation(
        { signal, onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100) },
        input,
      ),
    onSettled: () => {
      controllerRef.current = null;
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    status: mutation.error instanceof CancellationError ? "idle" : mutation.status,
    progress,
    result: mutation.data,
    error: mutation.error,
    start(input) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setProgress(null);
      mutation.mutate({ input, signal: controllerRef.current.signal });
    },
    cancel: () => controllerRef.current?.abort(),
    reset: mutation.reset,
  };
}
