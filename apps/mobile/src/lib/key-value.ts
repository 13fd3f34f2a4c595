import type { KeyValueStore } from '@landslide/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';

const get = (key: string) => AsyncStorage.getItem(key);

export const keyValue: KeyValueStore & { get(key: string): Promise<string | null> } = {
  get,
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    // Android rejects an empty list, and neither platform promises an order.
    const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => found.get(key) ?? null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
