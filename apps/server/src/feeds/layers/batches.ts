import { setImmediate } from 'node:timers/promises';
import type { Db } from '../../db/schema';
import type { Layer, Selection } from './layer';

export type Batches<Source> = AsyncIterable<Source[]>;

/**
 * The selected records, a batch at a time and only as fast as they are taken. The database works on the next
 * batch while this one is written.
 */
export async function* batchesOf<Source>(
  db: Db,
  layer: Layer<Source>,
  selection: Selection,
  { after, most = Infinity }: { after?: string | undefined; most?: number } = {},
): Batches<Source> {
  const read = layer.reader(db, selection);
  let owed = most;
  let reading: Promise<Source[]> | null = read(after, Math.min(owed, layer.batchSize));

  while (reading) {
    const batch: Source[] = await reading;
    owed -= batch.length;
    const last = owed > 0 ? batch[layer.batchSize - 1] : undefined;
    reading = last === undefined ? null : read(layer.keyOf(last), Math.min(owed, layer.batchSize));
    // Its failure is met when it is awaited, or not at all once the client has gone.
    reading?.catch(() => undefined);
    // Lets the query leave. On the embedded database, which never waits for I/O, it also lets others in.
    await setImmediate();
    yield batch;
  }
}
