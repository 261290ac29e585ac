import * as SecureStore from 'expo-secure-store';
import type { TextStore } from '@/services/ports';

// Readable by background tasks while the phone is locked, and never moved to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function openSecrets(): Promise<TextStore> {
  return {
    get: (key) => SecureStore.getItemAsync(key, OPTIONS),
    set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
