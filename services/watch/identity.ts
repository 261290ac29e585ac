import type { PublicKeys } from '@/types/people';
import type { Cipher } from '@/utils/cipher';
import { type Identity, identityFrom } from '../crypto/identity';

/** A watch makes its keys before it knows whose it is, so this word stands in for the user id. */
const NO_OWNER = 'watch';

export const watchKeys = (cipher: Cipher, seed: string): PublicKeys =>
  identityFrom(cipher, NO_OWNER, seed).publicKeys;

export function watchIdentity(cipher: Cipher, userId: string, seed: string): Identity {
  const keys = identityFrom(cipher, NO_OWNER, seed);
  return { ...keys, userId, deviceId: cipher.deviceId(userId, keys.publicKeys) };
}
