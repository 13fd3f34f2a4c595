import { del, get, set } from 'idb-keyval';
import { durableStore } from './durable-store';
import type * as Phone from './vault';

const KEY = 'session';
const store = durableStore('vault');

export const vault: typeof Phone.vault = {
  read: async () => (await get<string>(KEY, store)) ?? null,
  write: (secret) => set(KEY, secret, store),
  clear: () => del(KEY, store),
};
