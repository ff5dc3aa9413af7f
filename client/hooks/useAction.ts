import { useRef, useState } from "react";

import { ApiError } from "@/lib/core/api-error";
import { describeError } from "@/lib/core/error-messages";

export interface Action<Arguments extends unknown[] = []> {
  run: (...values: Arguments) => void;
  isPending: boolean;
  /** The user's text for the last failure, until the next run. */
  errorMessage: string | undefined;
}

/** Tracks an asynchronous action that the user starts, and ignores a second tap while it runs. */
export function useAction<Arguments extends unknown[]>(
  perform: (...values: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function reportFailure(error: unknown): void {
    setErrorMessage(describeError(error));
    // Anything else is a defect, which must reach the crash reporter.
    if (!(error instanceof ApiError)) throw error;
  }

  function runAction(...values: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    void perform(...values)
      .catch(reportFailure)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { run: runAction, isPending, errorMessage };
}
