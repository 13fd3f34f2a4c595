import type { Tabs } from '../../src';

/** Locks and announcements among clients in one process, as a browser gives them to its tabs. */
export function createTabGroup() {
  const queues = new Map<string, Promise<unknown>>();
  const listeners = new Map<(message: string) => void, Tabs>();

  /** `crash` frees the tab's locks without running any more of its code. */
  return function openTab(): Tabs & { crash(): void } {
    const releases = new Set<() => void>();
    let hasCrashed = false;

    const tab = {
      async exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
        const turn = queues.get(name);
        let release = () => {};
        const released = new Promise<void>((resolve) => (release = resolve));
        const queue = Promise.all([turn, released]).then(() => {
          if (queues.get(name) === queue) queues.delete(name);
        });
        queues.set(name, queue);
        if (hasCrashed) release();
        releases.add(release);
        await turn;
        if (hasCrashed) return new Promise(() => {});
        try {
          return await work();
        } finally {
          releases.delete(release);
          release();
        }
      },
      announce(message: string) {
        for (const [listener, owner] of listeners) if (owner !== tab) queueMicrotask(() => listener(message));
      },
      listen(onMessage: (message: string) => void) {
        listeners.set(onMessage, tab);
        return () => void listeners.delete(onMessage);
      },
      crash() {
        hasCrashed = true;
        for (const release of releases) release();
        for (const [listener, owner] of listeners) if (owner === tab) listeners.delete(listener);
      },
    };
    return tab;
  };
}
