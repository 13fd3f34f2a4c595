import { del, get, getMany, keys, set } from 'idb-keyval';
import type * as Phone from './key-value';
import { durableStore } from './ports/durable-store';

const store = durableStore('records');

export const keyValue: typeof Phone.keyValue = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  keys: () => keys<string>(store),
  getMany: async (wanted) =>
    (await getMany<string | undefined>([...wanted], store)).map((value) => value ?? null),
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
};
