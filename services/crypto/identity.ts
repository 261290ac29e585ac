import type { PublicKeys } from '@/types/people';
import type { Cipher, KeyPair } from '@/utils/cipher';

export type Identity = {
  userId: string;
  deviceId: string;
  publicKeys: PublicKeys;
  box: KeyPair;
  sign: KeyPair;
};

/** The secret is a device's random seed, or a recovery code. */
export function identityFrom(cipher: Cipher, userId: string, secret: string): Identity {
  const { box, sign } = cipher.keyPairs(`${userId}\n${secret}`);
  const publicKeys = { boxKey: cipher.encode(box.publicKey), signKey: cipher.encode(sign.publicKey) };
  return { userId, deviceId: cipher.deviceId(userId, publicKeys), publicKeys, box, sign };
}
