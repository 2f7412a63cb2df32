const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/**
 * Schedules `retry` with exponential backoff. The jitter keeps all phones from
 * returning at the same moment after a server restart.
 */
export function createRetryTimer(retry, {maxDelayMs = MAX_DELAY_MS} = {}) {
  let timeoutId;
  let attemptCount = 0;
  return {
    schedule() {
      const delay = Math.min(INITIAL_DELAY_MS * 2 ** attemptCount, maxDelayMs);
      attemptCount += 1;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(retry, delay * (0.5 + Math.random() / 2));
    },
    reset() {
      attemptCount = 0;
      clearTimeout(timeoutId);
    },
  };
}
