import { LIMITS } from '@landslide/domain';
import { Refusal } from '../http/refusal';
import { submittedIfWhole } from '../reports/moves';
import type { ReportPatch } from '../reports/queries';
import type { ReportRow, StoredPhoto } from '../reports/tables';
import { allPhotosOf, isSamePhoto } from '../reports/versions';

export const findPhoto = (row: ReportRow, photoId: string) =>
  allPhotosOf(row).find(({ id }) => id === photoId);

/** The photo's listing. A report that has never listed photos has none, and takes any while it has room. */
export function listingOf(row: ReportRow, photoId: string): StoredPhoto | undefined {
  const listed = findPhoto(row, photoId);
  if (listed) return listed;
  if (row.lists_photos || row.deleted)
    throw new Refusal('photo_not_listed', 'The report does not list this photo.');
  if (row.photos.length >= LIMITS.photosPerReport)
    throw new Refusal('photo_not_listed', `A report holds at most ${LIMITS.photosPerReport} photos.`);
  return undefined;
}

export function refuseMismatch(listed: StoredPhoto | undefined, arrived: StoredPhoto): void {
  if (!listed || isSamePhoto(listed, arrived)) return;
  const difference = listed.bytes === arrived.bytes ? 'another SHA-256' : `${listed.bytes} bytes`;
  throw new Refusal(
    'photo_mismatch',
    `A photo of ${arrived.bytes} bytes arrived, but the report lists ${difference}.`,
  );
}

/** Records a stored file on its report. The patch is empty if another request got there first. */
export function attach(row: ReportRow, arrived: StoredPhoto, at: string): ReportPatch {
  const listed = listingOf(row, arrived.id);
  refuseMismatch(listed, arrived);
  if (listed?.key) return {};
  if (!listed) return { photos: [...row.photos, arrived] };

  const { key, sha256 } = arrived;
  const filled = (photos: StoredPhoto[]) =>
    photos.map((photo) => (photo.id === arrived.id ? { ...photo, key, sha256 } : photo));
  const photos = filled(row.photos);
  return {
    photos,
    ...(row.late_version && {
      late_version: { ...row.late_version, photos: filled(row.late_version.photos) },
    }),
    ...submittedIfWhole({ ...row, photos }, at),
  };
}
