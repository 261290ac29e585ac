// Small videos with true indexes and made-up frames, and a place written wherever cameras and editors put one.

export const PLACE = '+48.8577+002.2950/';

type Part = Buffer | string | number;
/** A number is 32 bits. */
const join = (...parts: Part[]): Buffer =>
  Buffer.concat(
    parts.map((part) =>
      typeof part === 'number'
        ? Buffer.from(part.toString(16).padStart(8, '0'), 'hex')
        : Buffer.from(part as string, 'latin1'),
    ),
  );

export function box(type: string, ...parts: Part[]) {
  const body = join(...parts);
  return join(body.length + 8, type, body);
}

export const HIDEOUTS = {
  udta: box('udta', box('©xyz', PLACE), box('loci', PLACE)),
  meta: box('meta', box('keys', 'com.apple.quicktime.location.ISO6709'), box('ilst', PLACE)),
  xmp: box('uuid', 'sixteen byte id ', `<exif:GPSLatitude>${PLACE}`),
  maker: box('gps ', PLACE),
  oldCopy: box('free', box('udta', PLACE)),
  long: join(1, 'skip', 0, 16 + PLACE.length, PLACE),
};
export const PARENTS = ['file', 'moov', 'trak', 'mdia', 'minf', 'stbl', 'moof', 'traf'] as const;
const HANDLERS = ['vide', 'soun', 'meta'];
/** A quarter turn. */
export const MATRIX = join(0, 0x10000, 0, 0xffff0000, 0, 0, 0, 0, 0x40000000);

export type Layout = {
  /** In the file's order. Track 0 is the picture, 1 the sound, and 2 a log of positions. */
  chunks: { track: number; sizes: number[]; strayBefore?: boolean }[];
  hidden: [(typeof PARENTS)[number], keyof typeof HIDEOUTS][];
  index: 'first' | 'last' | 'fragments';
  wideOffsets?: boolean;
  /** As old QuickTime files do, which call each sample of sound one byte long. */
  unsizedSound?: boolean;
  trailer?: boolean;
};

export const PHONE_VIDEO: Layout = {
  chunks: [0, 1, 2, 0, 1].map((track) => ({ track, sizes: [40, 30] })),
  hidden: [
    ['moov', 'udta'],
    ['moov', 'meta'],
  ],
  index: 'last',
};

/** `frames` is where the picture and the sound lie. */
export function mp4Of({ chunks, hidden, index, wideOffsets, unsizedSound, trailer }: Layout) {
  const extras = (parent: string) => hidden.filter(([at]) => at === parent).map(([, name]) => HIDEOUTS[name]);
  const parent = (type: string, ...children: Part[]) => box(type, ...children, ...extras(type));
  const placed = chunks.map(({ track, sizes, strayBefore }, number) => {
    const samples = sizes.map((size) => (track === 2 ? join(PLACE) : Buffer.alloc(size, 0x80 + number)));
    const stray = strayBefore && !unsizedSound ? PLACE : '';
    return { track, samples, stray, bytes: join(...samples), start: 0 };
  });

  function trak(handler: string, track: number) {
    const own = index === 'fragments' ? [] : placed.filter((chunk) => chunk.track === track);
    const sizes = own.flatMap(({ samples }) => samples.map(({ length }) => length));
    const tables = [
      box('stsc', 0, own.length, ...own.flatMap(({ samples }, at) => [at + 1, samples.length, 1])),
      track === 1 && unsizedSound
        ? box('stsz', 0, 1, sizes.length)
        : box('stsz', 0, 0, sizes.length, ...sizes),
      wideOffsets
        ? box('co64', 0, own.length, ...own.flatMap(({ start }) => [0, start]))
        : box('stco', 0, own.length, ...own.map(({ start }) => start)),
    ];
    const media = parent('mdia', box('hdlr', 0, 0, handler), parent('minf', parent('stbl', ...tables)));
    return parent('trak', box('tkhd', 0, 0, 0, track + 1, Buffer.alloc(24), MATRIX), media);
  }
  const defaults = box('mvex', ...HANDLERS.map((_, track) => box('trex', 0, track + 1, 1, 0, 0, 0)));
  const moov = () => parent('moov', ...HANDLERS.map(trak), index === 'fragments' ? defaults : '');

  let bytes = join(box('ftyp', 'mp42', 0), ...extras('file'));
  function store(stored: typeof placed, before: (offset: number) => Part) {
    let at = bytes.length + join(before(0)).length + 8;
    for (const chunk of stored) at = (chunk.start = at + chunk.stray.length) + chunk.bytes.length;
    const mdat = box('mdat', ...stored.flatMap((chunk) => [chunk.stray, chunk.bytes]));
    bytes = join(bytes, before(stored[0].start - bytes.length), mdat);
  }
  if (index === 'fragments') {
    bytes = join(bytes, moov());
    for (const chunk of placed) {
      const sizes = chunk.samples.map(({ length }) => length);
      const run = (offset: number) => box('trun', 0x201, sizes.length, offset, ...sizes);
      store([chunk], (offset) =>
        parent('moof', parent('traf', box('tfhd', 0, chunk.track + 1), run(offset))),
      );
    }
  } else store(placed, () => (index === 'first' ? moov() : ''));

  return {
    bytes: join(bytes, index === 'last' ? moov() : '', trailer ? PLACE : ''),
    frames: placed.filter(({ track }) => track < 2).map(({ start, bytes }) => [start, start + bytes.length]),
  };
}

const element = (id: string, ...parts: Part[]) => {
  const body = join(...parts);
  return join(Buffer.from(id, 'hex'), 0x10000000 + body.length, body);
};
const unsized = (id: string, ...parts: Part[]) => join(Buffer.from(`${id}ff`, 'hex'), ...parts);

export function webmOf({ live = false, trackType = 1 }) {
  const wrap = live ? unsized : element;
  const cluster = wrap('1f43b675', element('e7', 0), element('a3', 'a frame'));
  const tags = element('1254c367', 'LOCATION', PLACE);
  const tracks = element('1654ae6b', element('ae', element('83', trackType)));
  return join(
    element('1a45dfa3', 'webm'),
    wrap('18538067', element('ec', 'x'), tracks, tags, cluster, element('1941a469', PLACE), cluster, tags),
  );
}
