export const REQUEST_TIMEOUT_MS = 15_000;

/** The number of failed attempts after which the user sees "Not synced". */
export const FAILURE_THRESHOLD = 3;

const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 300_000;

/** Returns a random delay between half and all of an exponential, capped limit. */
export function getBackoffMs(failureCount: number): number {
  const limitMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return (limitMs * (1 + Math.random())) / 2;
}
