import { client } from '../client';

/** Syncs now, first opening storage if that has not worked yet, as on an iPhone before its first unlock. */
export async function wake(): Promise<void> {
  if (client.getSnapshot().phase !== 'ready') await client.open();
  await client.syncNow();
}
