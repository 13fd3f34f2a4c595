import { randomBytes } from 'node:crypto';
import { instant, type Clock } from '../clock';
import type { PhotoAddress } from './pieces';

/**
 * No key is used twice, so removing one file can never race with another upload of the same photo.
 * Photos that arrive together share the day's folder, and so one flush of it.
 */
export function newPhotoKey(clock: Clock, { reportId, photoId }: PhotoAddress): string {
  const day = instant(clock).slice(0, 'YYYY-MM-DD'.length);
  return `${day}/${reportId}_${photoId}_${randomBytes(4).toString('hex')}.jpg`;
}

export const thumbnailKey = (photoKey: string) => photoKey.replace(/\.jpg$/, '.thumb.jpg');

/** Null for a file that this server did not write. */
export function reportIdOfKey(key: string): string | null {
  return /^[\d-]+\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})_/.exec(key)?.[1] ?? null;
}
