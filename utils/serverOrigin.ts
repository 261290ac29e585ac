import { orNull } from './orNull';

const ON_THIS_DEVICE = ['localhost', '127.0.0.1'];

/** The server that a typed address or a pasted link names. Null unless the way there is encrypted. */
export function serverOrigin(typed: string): string | null {
  const text = typed.replace(/[\s\p{Cf}<>]/gu, '');
  const url = orNull(() => new URL(text.includes('://') ? text : `https://${text}`));
  if (!url || url.username) return null;
  const isSafe =
    url.protocol === 'https:' || (url.protocol === 'http:' && ON_THIS_DEVICE.includes(url.hostname));
  return isSafe ? url.origin : null;
}
