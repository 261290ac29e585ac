import { hash, randomBytes, scrypt } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

export const hashOf = (text: string): string => hash('sha256', text, 'base64url');

/** A code is short enough to guess from a fast hash within its lifetime. */
export function slowHashOf(code: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, 32, { N: 4096 }, (error, key) =>
      error ? reject(error) : resolve(key.toString('base64url')),
    );
  });
}
