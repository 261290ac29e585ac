import { onAndroid } from './expoNative';

// expo-secure-store over an iPhone's keychain, which outlives the app's own folders, or Android's keystore.

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const WHEN_UNLOCKED = 5;
/** Some iOS versions refuse more. */
const MOST_BYTES = 2048;

export const keychain = {
  locked: false,
  keystoreLost: false,
  items: new Map<string, { value: string; readable: number }>(),
};

function itemOf(key: string, { keychainService = 'app' }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return `${keychainService}/${key}`;
}

export async function getItemAsync(key: string, options = {}) {
  // Android deletes an entry that it can no longer decrypt, and answers as if there were none.
  if (onAndroid() && keychain.keystoreLost) keychain.items.delete(itemOf(key, options));
  const item = keychain.items.get(itemOf(key, options));
  if (!onAndroid() && keychain.locked && item?.readable === WHEN_UNLOCKED)
    throw new Error('User interaction is not allowed');
  return item?.value ?? null;
}

export async function setItemAsync(key: string, value: string, options: any = {}) {
  if (Buffer.byteLength(value) > MOST_BYTES) throw new Error('The value is too large');
  keychain.items.set(itemOf(key, options), { value, readable: options.keychainAccessible ?? WHEN_UNLOCKED });
}

export async function deleteItemAsync(key: string, options = {}) {
  keychain.items.delete(itemOf(key, options));
}
