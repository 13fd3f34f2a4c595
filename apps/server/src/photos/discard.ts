import type { Context } from '../context';
import type { ReportRow } from '../reports/tables';
import { allPhotosOf, isSamePhoto } from '../reports/versions';
import { thumbnailKey } from './keys';
import { dropPieces } from './pieces';

/** A failure here fails no request: the sweep finds the file later. */
export async function discardFile({ photos, log }: Context, key: string): Promise<void> {
  try {
    await Promise.all([photos.remove(key), photos.remove(thumbnailKey(key))]);
  } catch (err) {
    log.warn({ err }, 'An unused photo file could not be removed');
  }
}

/** Removes what the server holds of each photo that a committed change no longer lists. */
export async function discardDropped(context: Context, before: ReportRow, after: ReportRow): Promise<void> {
  const kept = allPhotosOf(after);
  for (const photo of allPhotosOf(before)) {
    if (kept.some((other) => isSamePhoto(other, photo))) continue;
    if (photo.key) await discardFile(context, photo.key);
    else await dropPieces(context.db, { reportId: before.id, photoId: photo.id });
  }
}
