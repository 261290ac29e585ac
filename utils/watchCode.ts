import type { Cipher } from './cipher';
import { codeFrom } from './codes';

/** Five bits each: too many for a server to find other keys with the same code while it is on show. */
export const WATCH_CODE_LENGTH = 15;

/** What a watch shows while it waits to be paired: a hash of its public keys. */
export function watchCode(cipher: Cipher, keys: { boxKey: string; signKey: string }): string {
  const hash = cipher.hashBytes('watch-code', `${keys.boxKey}\n${keys.signKey}`);
  return codeFrom(hash.subarray(0, WATCH_CODE_LENGTH));
}
