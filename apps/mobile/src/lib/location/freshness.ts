const MAX_AGE_MS = 60_000;
const MIN_GAP_MS = 3000;
const JITTER_MS = 1500;

/**
 * Makes a test that tells live fixes from the cached ones that a phone hands over first. A fix is stamped
 * with satellite time, so on a phone whose clock is wrong they all look old. Such a stream is still live
 * when its stamps keep pace with the clock.
 */
export function freshnessTest() {
  let since: { at: number; ageMs: number } | null = null;
  return (stampedAt: number, now: number): boolean => {
    const ageMs = now - stampedAt;
    if (Math.abs(ageMs) <= MAX_AGE_MS) return true;
    if (!since || Math.abs(ageMs - since.ageMs) > JITTER_MS) since = { at: now, ageMs };
    return now - since.at >= MIN_GAP_MS;
  };
}
