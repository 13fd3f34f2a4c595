import { createHash, randomUUID } from 'node:crypto';
import type { ListedPhoto } from '@landslide/domain';
import sharp from 'sharp';

/** Where every test clock starts. */
export const NOW = '2026-09-08T07:30:00.000Z';

/** `NOW`, moved by some milliseconds. */
export const later = (ms: number) => new Date(Date.parse(NOW) + ms).toISOString();

/** A valid body for `PUT /reports/{id}`, with only the fields of the specification. */
export function reportBody<Changes extends object>(changes?: Changes) {
  return {
    id: randomUUID() as string,
    type: 'mudslide',
    lat: 22.3364,
    lng: 103.8438,
    accuracyM: 8,
    locationAdjusted: false,
    eventAt: NOW,
    createdAt: NOW,
    updatedAt: NOW,
    urgency: 'high',
    description: 'Mud and boulders across the road below the school.',
    ...changes,
  };
}

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export interface TestPhoto {
  file: Buffer;
  /** Its entry in a report's `photos`. */
  listed: ListedPhoto;
}

export function listPhoto(file: Buffer, { width = 64, height = 48 } = {}): TestPhoto {
  return {
    file,
    listed: { id: randomUUID(), width, height, bytes: file.length, source: 'camera', sha256: sha256(file) },
  };
}

/** A real JPEG of noise, unlike any other. */
export async function makePhoto({ width = 64, height = 48 } = {}): Promise<TestPhoto> {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const picture = sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
  return listPhoto(await picture.jpeg().toBuffer(), { width, height });
}

const BOUNDARY = 'landslide-form-boundary-7MA4YWxkTrZu0gW';
const openingOf = (field: string) =>
  Buffer.from(
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${field}"; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`,
  );

/** What goes around a photo to make it the multipart field `file`. */
export const FORM = {
  headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
  opening: openingOf('file'),
  closing: Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
};

export const multipartOf = (file: Uint8Array, field = 'file') => ({
  headers: FORM.headers,
  payload: Buffer.concat([openingOf(field), file, FORM.closing]),
});
