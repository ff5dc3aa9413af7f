import type { ReactNode } from "react";

import { ErrorBoundary, type ErrorBoundaryProps } from "@/components/layout/ErrorBoundary";
import { useRuntime } from "@/hooks/useRuntime";

/**
 * Restarts the screens from Home after a render error, and keeps the runtime: a second one would
 * share the SQLite connection with the first one's unfinished sync.
 */
export function NavigationErrorBoundary({ onError, children }: ErrorBoundaryProps): ReactNode {
  const runtime = useRuntime();

  function handleError(error: Error): void {
    onError?.(error);
    runtime.activateLastUsedProfile();
  }

  return <ErrorBoundary onError={handleError}>{children}</ErrorBoundary>;
}
