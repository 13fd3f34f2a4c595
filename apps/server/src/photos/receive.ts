import { createHash } from 'node:crypto';
import { photoPath, type User } from '@landslide/domain';
import { instant } from '../clock';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { findReport, lockReport, patchReport, readableBy } from '../reports/queries';
import type { StoredPhoto } from '../reports/tables';
import { attach, listingOf, refuseMismatch } from './attach';
import { discardFile } from './discard';
import { wholeJpegSize } from './jpeg';
import { newPhotoKey } from './keys';
import { PHOTO_MAX_PIXELS } from './pictures';
import { addPiece, dropPieces, joinPieces, type PhotoAddress } from './pieces';

export interface Delivery extends PhotoAddress {
  sender: User;
  bytes: Buffer;
  /** Present when the bytes are a piece. */
  offset: number | undefined;
}

function examine(file: Buffer, { reportId, photoId }: PhotoAddress, listed: StoredPhoto | undefined) {
  const size = wholeJpegSize(file);
  const photo = {
    id: photoId,
    width: size?.width ?? 0,
    height: size?.height ?? 0,
    bytes: file.length,
    source: 'camera',
    sha256: createHash('sha256').update(file).digest('hex'),
    key: newPhotoKey(reportId, photoId),
  } satisfies StoredPhoto;

  refuseMismatch(listed, photo);
  if (!size) throw new Refusal('photo_unreadable', 'The file is not a whole JPEG.');
  if (size.width * size.height > PHOTO_MAX_PIXELS)
    throw new Refusal(
      'photo_unreadable',
      `A photo may have at most ${PHOTO_MAX_PIXELS / 1e6} million pixels.`,
    );
  return photo;
}

/** The file is durable before the report names it, so a crash leaves at worst a file that nothing names. */
async function keep(
  context: Context,
  { sender, reportId }: Delivery,
  photo: StoredPhoto & { key: string },
  file: Buffer,
) {
  const { db, clock, photos } = context;
  await photos.put(photo.key, file);
  try {
    const isRecorded = await db.transaction().execute(async (trx) => {
      const row = readableBy(sender, await lockReport(trx, reportId));
      return (await patchReport(trx, clock, row, attach(row, photo, instant(clock)))) !== row;
    });
    if (!isRecorded) await discardFile(context, photo.key);
  } catch (error) {
    // After any other failure the commit may have gone through, so the file stays.
    if (error instanceof Refusal) await discardFile(context, photo.key);
    throw error;
  }
}

export async function receivePhoto(context: Context, delivery: Delivery) {
  const { db } = context;
  const { sender, reportId, photoId, bytes, offset } = delivery;
  const row = readableBy(sender, await findReport(db, reportId));
  if (row.owner_id !== sender.id)
    throw new Refusal('forbidden', 'Only its owner can add photos to a report.');

  const stored = { remoteUrl: photoPath(reportId, photoId) };
  const listed = listingOf(row, photoId);
  if (listed?.key) return stored;

  if (offset !== undefined) {
    if (!listed)
      throw new Refusal('photo_not_listed', 'List a photo in its report before sending it in pieces.');
    if (offset + bytes.length < listed.bytes) {
      await addPiece(context, delivery, offset, bytes);
      return { received: offset + bytes.length };
    }
  }

  const file = offset ? await joinPieces(db, delivery, offset, bytes) : bytes;
  try {
    await keep(context, delivery, examine(file, delivery, listed), file);
  } catch (error) {
    // A full disk is no reason to make the phone send the pieces again.
    if (error instanceof Refusal) await dropPieces(db, delivery);
    throw error;
  }
  await dropPieces(db, delivery);
  return stored;
}
