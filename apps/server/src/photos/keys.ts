import { randomBytes } from 'node:crypto';

/** No key is used twice, so removing one file can never race with another upload of the same photo. */
export function newPhotoKey(reportId: string, photoId: string): string {
  return `${reportId.slice(-2)}/${reportId}_${photoId}_${randomBytes(4).toString('hex')}.jpg`;
}

export const thumbnailKey = (photoKey: string) => photoKey.replace(/\.jpg$/, '.thumb.jpg');

/** Null for a file that this server did not write. */
export function reportIdOfKey(key: string): string | null {
  return /^\w\w\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})_/.exec(key)?.[1] ?? null;
}
