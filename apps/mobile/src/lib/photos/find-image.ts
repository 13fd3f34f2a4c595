import { thumbnailPath } from '@landslide/domain';
import type { PhotoView } from '@landslide/sync';
import { settings } from '../settings';
import { type ImageAddress, localImage, remoteImage } from './image-address';

export type PhotoPlaces = Pick<PhotoView, 'localName' | 'remoteUrl'>;
export type PhotoSize = 'thumbnail' | 'full';

/** The device's own copy where it has one, else the server's. Null when the photo is in neither place. */
export async function findImage(
  { localName, remoteUrl }: PhotoPlaces,
  size: PhotoSize,
  signal: AbortSignal,
): Promise<ImageAddress | null> {
  const local = localName && (await localImage(localName));
  if (local) return local;
  if (!remoteUrl) return null;
  const path = size === 'thumbnail' ? thumbnailPath(remoteUrl) : remoteUrl;
  return remoteImage(settings.serverUrl + path, signal);
}
