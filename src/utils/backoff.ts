const INITIAL_DELAY_MS = 2000;
export const MAX_BACKOFF_DELAY_MS = 60_000;

/** Exponential backoff, with jitter so that phones do not retry in step after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** failureCount,
    MAX_BACKOFF_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
