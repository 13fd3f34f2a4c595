const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = { items: new Map(), screenLocked: false };

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  setItemAsync: async (key, value, options) => void keychain.items.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void keychain.items.delete(key),
  async getItemAsync(key) {
    const item = keychain.items.get(key);
    if (item && keychain.screenLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
      throw new Error('User interaction is not allowed.');
    }
    return item?.value ?? null;
  },
};
