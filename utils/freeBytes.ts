import { orNull } from './orNull';

/**
 * Gives a buffer's memory back now, and leaves `bytes` empty. Left to itself, V8 lets 64 MB of spent buffers
 * pile up. Does nothing to a part of a larger buffer, or to one that the engine cannot transfer.
 */
export function freeBytes(bytes: Uint8Array): void {
  const buffer = bytes.buffer as { byteLength: number; transfer?(length: number): unknown };
  if (bytes.length > 0 && bytes.length === buffer.byteLength) orNull(() => buffer.transfer?.(0));
}
