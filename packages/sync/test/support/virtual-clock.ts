import { setImmediate } from 'node:timers/promises';

interface Timer {
  atMs: number;
  run: () => unknown;
}

const STUCK_AFTER_MS = 6 * 3_600_000;

/**
 * Time that moves only when a test moves it. Timers run one at a time, and each is awaited along with all
 * that it sets off, so a run is the same every time although the server does real work.
 */
export function createVirtualClock(startMs: number) {
  let nowMs = startMs;
  const timers: Timer[] = [];

  async function runUntil(isDone: () => boolean, deadlineMs: number): Promise<boolean> {
    await setImmediate();
    while (!isDone()) {
      const timer = timers[0];
      if (!timer || timer.atMs > deadlineMs) return false;
      timers.shift();
      nowMs = timer.atMs;
      await timer.run();
      await setImmediate();
    }
    return true;
  }

  return {
    now: () => nowMs,
    after(delayMs: number, run: () => unknown): () => void {
      const timer = { atMs: nowMs + Math.ceil(delayMs), run };
      timers.splice(timers.findLastIndex(({ atMs }) => atMs <= timer.atMs) + 1, 0, timer);
      return () => {
        if (timers.includes(timer)) timers.splice(timers.indexOf(timer), 1);
      };
    },
    async pass(durationMs: number): Promise<void> {
      const endMs = nowMs + durationMs;
      await runUntil(() => false, endMs);
      nowMs = endMs;
    },
    /** Moves time until the condition holds, and gives the time that took. */
    async until(isDone: () => boolean, withinMs = STUCK_AFTER_MS): Promise<number> {
      const fromMs = nowMs;
      if (await runUntil(isDone, fromMs + withinMs)) return nowMs - fromMs;
      throw new Error(`Still waiting after ${withinMs} ms for ${isDone.toString()}`);
    },
    /** Moves time until the work has ended. */
    async finish<Result>(work: Promise<Result>): Promise<Result> {
      let hasEnded = false;
      void Promise.allSettled([work]).then(() => (hasEnded = true));
      await this.until(() => hasEnded);
      return work;
    },
  };
}

export type VirtualClock = ReturnType<typeof createVirtualClock>;
