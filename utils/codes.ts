/** Crockford's base 32: no letters that look like digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Undoes what typing and pasting do to a code: case, spaces, dashes, and O, I or L for a digit. */
export function cleanCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Takes five bits from each random byte. */
export function codeFrom(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
}

export function inGroups(code: string, size = 5): string[] {
  return code.match(new RegExp(`.{1,${size}}`, 'g')) ?? [];
}
