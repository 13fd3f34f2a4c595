import { client } from '../client';

let opening: Promise<void> | null = null;

/** Syncs now, first opening storage if that has not worked yet, as on an iPhone before its first unlock. */
export async function wake(): Promise<void> {
  if (client.getSnapshot().phase !== 'ready') {
    // A failure shows as the snapshot's phase.
    opening ??= client.open().catch(() => undefined);
    await opening;
    opening = null;
  }
  if (client.getSnapshot().phase === 'ready') await client.syncNow();
}
