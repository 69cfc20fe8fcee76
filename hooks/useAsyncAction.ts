import { useRef, useState } from "react";
import { type AppError, convertToAppError, hasErrorCode } from "~/lib/errors/app-error";

interface ActionState<Result> {
  isRunning: boolean;
  result?: Result;
  /** Undefined for an action that the user has cancelled. */
  error?: AppError;
}

/** Tracks an action whose progress and outcome a component shows. A second call during a run is ignored. */
export function useAsyncAction<Arguments extends unknown[], Result>(
  action: (...actionArguments: Arguments) => Promise<Result>
) {
  const [state, setState] = useState<ActionState<Result>>({ isRunning: false });
  const isRunningRef = useRef(false);

  async function runOnce(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;

    isRunningRef.current = true;
    setState({ isRunning: true });
    try {
      setState({ isRunning: false, result: await action(...actionArguments) });
    } catch (error) {
      const isCancelled = hasErrorCode(error, "cancelled");
      setState({ isRunning: false, error: isCancelled ? undefined : convertToAppError(error) });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run: runOnce };
}
