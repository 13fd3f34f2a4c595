import type { Vault } from '@landslide/sync';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// With the default, a locked iPhone cannot read the token and so cannot sync in the background.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall and this file does not, so a new install starts signed out. */
const installMark = () => new File(Paths.document, 'signed-in-here');

export const vault: Vault = {
  async read() {
    const secret = await SecureStore.getItemAsync(KEY, OPTIONS);
    return installMark().exists ? secret : null;
  },
  async write(secret) {
    await SecureStore.setItemAsync(KEY, secret, OPTIONS);
    if (!installMark().exists) installMark().create();
  },
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
