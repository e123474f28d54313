import { focusManager, onlineManager } from '@tanstack/react-query';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** Exponential backoff. The jitter spreads out clients that failed at the same moment. */
export function getBackoffMs(failureCount) {
  const ceilingMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/**
 * Runs `task` now, on reconnect, on return to the foreground and on `run()`, never concurrently
 * and never while offline. A rejected task runs again after a backoff.
 *
 * @param {(signal: AbortSignal) => Promise<void>} task `signal` aborts when the worker stops.
 */
export function startSyncWorker(task) {
  const controller = new AbortController();
  const { signal } = controller;
  let activeRun = null;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer;

  async function runWhileRequested() {
    while (isRunRequested && !signal.aborted && onlineManager.isOnline()) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      try {
        await task(signal);
        failureCount = 0;
      } catch {
        failureCount += 1;
        if (!signal.aborted) retryTimer = setTimeout(run, getBackoffMs(failureCount));
      }
    }
  }

  function run() {
    isRunRequested = true;
    if (signal.aborted || !onlineManager.isOnline()) return Promise.resolve();
    activeRun ??= runWhileRequested().finally(() => {
      activeRun = null;
      if (isRunRequested) run();
    });
    return activeRun;
  }

  const unsubscribeOnline = onlineManager.subscribe(run);
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && run());
  run();

  return {
    run,
    stop() {
      controller.abort();
      clearTimeout(retryTimer);
      unsubscribeOnline();
      unsubscribeFocus();
    },
  };
}
