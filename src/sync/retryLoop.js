import { getRetryDelayMs } from '../utils/backoff';
import { createStore } from '../utils/store';

/**
 * Runs a task on request, one run at a time, and again with backoff until it reports completion.
 *
 * @param {() => Promise<boolean>} task Resolves to true when nothing is left to do.
 */
export function createRetryLoop(task) {
  const store = createStore({ isRunning: false, errorCode: null });
  let retryTimer = null;
  let failureCount = 0;
  let activeRun = null;
  let isRerunRequested = false;
  let isPaused = false;

  async function attemptTask() {
    try {
      return { isComplete: await task(), errorCode: null };
    } catch (error) {
      return { isComplete: false, errorCode: error.code ?? 'internal_error' };
    }
  }

  async function runTask() {
    store.setState({ isRunning: true });
    let outcome;
    do {
      isRerunRequested = false;
      outcome = await attemptTask();
    } while (isRerunRequested && !isPaused);

    failureCount = outcome.isComplete ? 0 : failureCount + 1;
    if (!outcome.isComplete && !isPaused) {
      retryTimer = setTimeout(runNow, getRetryDelayMs(failureCount));
    }
    activeRun = null;
    store.setState({ isRunning: false, errorCode: outcome.errorCode });
  }

  /** Skips any remaining backoff. Resolves when the run ends, and never rejects. */
  async function runNow() {
    if (isPaused) return;
    clearTimeout(retryTimer);
    if (activeRun) isRerunRequested = true;
    else activeRun = runTask();
    await activeRun;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    runNow,

    pause() {
      isPaused = true;
      clearTimeout(retryTimer);
    },

    resume() {
      isPaused = false;
      return runNow();
    },
  };
}
