import type { ByteSource } from '../../ports';

export type Span = { start: number; end: number };
/** A span that is sent as zeros, after a `header` that tells players to skip it. */
export type Blank = Span & { header?: number[] };

/** The video is damaged, too intricate, or of a kind whose location this app cannot find. */
export class UncleanableVideo extends Error {
  override name = 'UncleanableVideo';
}

export function demand(condition: unknown): asserts condition {
  if (!condition) throw new UncleanableVideo();
}

export const byStart = (one: Span, other: Span): number => one.start - other.start;

export const uint32Bytes = (value: number): number[] => [24, 16, 8, 0].map((bits) => (value >>> bits) & 0xff);

function firstEndingAfter(spans: Span[], offset: number): number {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((spans[middle] as Span).end > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Reads `source` with the blanks, which must not overlap, laid over it. Nothing moves, so offsets stay valid. */
export function withBlanks(source: ByteSource, blanks: Blank[]): ByteSource {
  const sorted = [...blanks].sort(byStart);
  return {
    size: source.size,
    async read(offset, length) {
      const bytes = await source.read(offset, length);
      for (let index = firstEndingAfter(sorted, offset); ; index++) {
        const blank = sorted[index];
        if (!blank || blank.start >= offset + length) return bytes;
        const start = blank.start - offset;
        bytes.fill(0, Math.max(0, start), blank.end - offset);
        blank.header?.forEach((byte, at) => {
          if (start + at >= 0 && start + at < bytes.length) bytes[start + at] = byte;
        });
      }
    },
  };
}
