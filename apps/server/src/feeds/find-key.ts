import type { Db } from '../db/schema';

export interface FeedKey {
  id: string;
  photos: boolean;
}

/** Null for a key that is unknown or revoked. */
export function findFeedKey(_db: Db, _presented: string): Promise<FeedKey | null> {
  return Promise.resolve(null);
}
