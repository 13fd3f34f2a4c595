import { createStore, type UseStore } from 'idb-keyval';

const STORE = 'entries';

/**
 * An IndexedDB store for idb-keyval whose writes resolve only once they are on disk. By default a browser
 * may hold them in memory, and a flat battery would then lose a report that was shown as queued.
 */
export function durableStore(name: string): UseStore {
  const relaxed = createStore(`landslide-${name}`, STORE);
  return (mode, work) =>
    relaxed('readonly', (store) =>
      work(
        mode === 'readonly'
          ? store
          : store.transaction.db.transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE),
      ),
    );
}
