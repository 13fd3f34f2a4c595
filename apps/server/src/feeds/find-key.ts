import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import { hashKey, KEY_PREFIX } from './keys/secret';

export interface FeedKey {
  id: string;
  photos: boolean;
}

const selectKey = prepared<FeedKey>('select id, photos from feed_keys where key_hash = $1');

/** Null for a key that is unknown or revoked. */
export async function findFeedKey(db: Db, presented: string): Promise<FeedKey | null> {
  const key = presented.trim();
  if (!key.startsWith(KEY_PREFIX)) return null;
  return (await selectKey(db, [hashKey(key)]))[0] ?? null;
}
