const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs a job one attempt at a time, and repeats a failed attempt with exponential backoff. */
export interface RetryLoop {
  /**
   * Resolves when an attempt that started after this call has ended, successfully or not.
   * Calls made during an attempt share the next one.
   */
  requestRun(): Promise<void>;
  /** Aborts the running attempt and drops the waiting one. The loop stays usable. */
  cancelRuns(): void;
}

export function createRetryLoop(runAttempt: (signal: AbortSignal) => Promise<void>): RetryLoop {
  let controller = new AbortController();
  let latestRun = Promise.resolve();
  let isRunWaiting = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  async function runOnce(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    isRunWaiting = false;
    clearTimeout(retryTimeout);
    try {
      await runAttempt(signal);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch {
      if (signal.aborted) return;
      retryTimeout = setTimeout(() => void requestRun(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunWaiting) {
      isRunWaiting = true;
      const { signal } = controller;
      latestRun = latestRun.then(() => runOnce(signal));
    }
    return latestRun;
  }

  function cancelRuns(): void {
    controller.abort();
    controller = new AbortController();
    isRunWaiting = false;
    clearTimeout(retryTimeout);
  }

  return { requestRun, cancelRuns };
}
