import type { PhotoStore } from '../src/photos/store';

export async function keysIn(store: PhotoStore): Promise<string[]> {
  const keys = [];
  for await (const { key } of store.list()) keys.push(key);
  return keys.sort();
}
