import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

function everyMinute(tick: () => void) {
  const timer = setInterval(tick, MINUTE_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute. It renders again as time passes, which keeps "5 min ago" true. */
export const useMinute = () =>
  useSyncExternalStore(everyMinute, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
