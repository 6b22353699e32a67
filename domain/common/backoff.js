const INITIAL_BACKOFF_MS = 2000;

/** Returns the delay before the next attempt, which doubles with retryCount up to maxBackoffMs. */
export function calculateBackoffMs(retryCount, maxBackoffMs) {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** retryCount, maxBackoffMs);
}
