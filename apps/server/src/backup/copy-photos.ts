import { createHash } from 'node:crypto';
import type { PhotoStore } from '../photos/store';

const AT_ONCE = 8;

/** Copies each file that matches its hash, and returns the keys of the others. */
export async function copyPhotos(
  files: Map<string, string | null>,
  from: PhotoStore,
  to: PhotoStore,
): Promise<string[]> {
  const failed: string[] = [];
  const queue = files.entries();
  async function work(): Promise<void> {
    for (const [key, sha256] of queue) {
      const bytes = await from.get(key);
      const isWhole =
        bytes && (sha256 === null || createHash('sha256').update(bytes).digest('hex') === sha256);
      if (isWhole) await to.put(key, bytes);
      else failed.push(key);
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return failed;
}
