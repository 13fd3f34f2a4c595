import { client } from '../client';
import { files } from '../ports/files';
import type * as Phone from './image-address';

const CACHE = 'photos';
const CACHED_MAX = 300;

function addressOf(blob: Blob): Phone.ImageAddress {
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

async function remember(cache: Cache, url: string, response: Response) {
  await cache.put(url, response);
  const oldestFirst = await cache.keys();
  await Promise.all(oldestFirst.slice(0, -CACHED_MAX).map((request) => cache.delete(request)));
}

export const localImage: typeof Phone.localImage = async (name) => {
  const bytes = await files.read(name);
  return bytes && addressOf(new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }));
};

// An image element cannot send the token. Photos go in a cache of ours and not the browser's, which a
// sign-out could not empty.
export const remoteImage: typeof Phone.remoteImage = async (url, signal) => {
  const cache = await caches.open(CACHE);
  const cached = await cache.match(url, { ignoreVary: true });
  if (cached) return addressOf(await cached.blob());

  const headers = { Authorization: await client.authorization() };
  const response = await fetch(url, { headers, signal, cache: 'no-store' });
  if (!response.ok) throw new Error(`The photo was answered with ${response.status}.`);
  const blob = await response.blob();
  // With no room left the photo is still shown.
  remember(cache, url, new Response(blob)).catch(() => undefined);
  return addressOf(blob);
};

export const forgetRemoteImages: typeof Phone.forgetRemoteImages = async () => {
  await caches.delete(CACHE);
};
