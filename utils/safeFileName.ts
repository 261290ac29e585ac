/** Invisible marks, among them those that make `exe.pdf` out of `fdp.exe`. Joiners stay: words and emoji need them. */
const INVISIBLE = /(?![\u200c\u200d])[\p{Cf}\p{Cs}]/gu;
const FORBIDDEN = /[\p{Cc}\p{Zl}\p{Zp}/\\:*?"<>|]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const EXTENSION = /\.[a-z\d]{1,10}$/i;
/** File systems allow 255, and add a number to a name that is taken. */
const MAX_BYTES = 240;

const byteLength = (text: string): number => new TextEncoder().encode(text).length;
const trimmed = (text: string): string => text.replace(/^[\s.]+|[\s.]+$/g, '');

/** With its dot, or empty. */
export const extensionOf = (name: string): string => EXTENSION.exec(name)?.[0] ?? '';

/** A name that shows what it is, names no other folder, and is valid on every system. */
export function safeFileName(name: string): string {
  const plain = trimmed(name.replace(INVISIBLE, '').replace(FORBIDDEN, '_'));
  const extension = extensionOf(plain);
  const letters = [...plain.slice(0, plain.length - extension.length)].slice(0, MAX_BYTES);
  if (WINDOWS_DEVICE.test(plain)) letters.unshift('_');
  while (byteLength(letters.join('') + extension) > MAX_BYTES) letters.pop();
  return trimmed(letters.join('') + extension) || 'file';
}
