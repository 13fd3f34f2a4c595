import type { Snapshot } from '../snapshot';

/** Builds the snapshot only when it is asked for, and tells listeners once for a burst of changes. */
export function createSnapshotSource(build: () => Snapshot) {
  const listeners = new Set<() => void>();
  let snapshot: Snapshot | null = null;
  let isStale = true;
  let isNotifying = false;

  const isSame = (a: Snapshot, b: Snapshot) =>
    (Object.keys(a) as (keyof Snapshot)[]).every((key) => a[key] === b[key]);

  return {
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getSnapshot(): Snapshot {
      if (snapshot && !isStale) return snapshot;
      const next = build();
      isStale = false;
      snapshot = snapshot && isSame(snapshot, next) ? snapshot : next;
      return snapshot;
    },
    changed: (): void => {
      isStale = true;
      if (isNotifying) return;
      isNotifying = true;
      void Promise.resolve().then(() => {
        isNotifying = false;
        for (const listener of listeners) listener();
      });
    },
  };
}
