import { failingAs } from './errors';
import { areaOf, fitWithin, longSideOf, wholeOf, type Size } from './geometry';
import { acceptedHeader } from './header';
import { withoutMetadata } from './jpegMetadata';
import type { ImageAdapter, Picture, Pixels } from './ports';

/** Safari on phones draws no larger canvas. */
const KEPT = { pixels: 4096 * 4096, longSide: 16_384 };
const PHOTO_QUALITY = 0.9;
const THUMBNAIL = { longSide: 512, quality: 0.75 };

/** Upright, and with no metadata. */
export type Jpeg = Size & { bytes: Uint8Array };
export type Photo = Jpeg & { thumbnail: Jpeg };

function keptSize(size: Size): Size {
  const longSide = longSideOf(size) * Math.sqrt(KEPT.pixels / areaOf(size));
  const fitted = fitWithin(size, Math.min(KEPT.longSide, Math.floor(longSide)));
  return areaOf(fitted) > KEPT.pixels ? keptSize(fitted) : fitted;
}

export async function using<P extends Picture, T>(
  pending: Promise<P>,
  work: (picture: P) => Promise<T>,
): Promise<T> {
  const picture = await pending;
  try {
    return await work(picture);
  } finally {
    picture.release();
  }
}

/** Decodes `bytes` for the length of `work`. Rejects only with an ImageError. */
export function withPicture<P extends Picture, T>(
  adapter: ImageAdapter<P>,
  bytes: Uint8Array,
  work: (picture: P) => Promise<T>,
): Promise<T> {
  const decoded = failingAs('unreadable', () => adapter.decode(bytes, acceptedHeader(bytes), keptSize));
  return failingAs('failed', () => using(decoded, work));
}

export function readResized(picture: Picture, size: Size): Promise<Pixels> {
  return using(picture.resized(size), (small) => small.read(wholeOf(size)));
}

async function encode(picture: Picture, quality: number): Promise<Jpeg> {
  return { ...picture.size, bytes: withoutMetadata(await picture.encodeJpeg(quality)) };
}

/** The photo and its thumbnail, both from the picture's pixels as they are now. */
export async function encodePhoto(picture: Picture): Promise<Photo> {
  const thumbnail = await using(picture.resized(fitWithin(picture.size, THUMBNAIL.longSide)), (small) =>
    encode(small, THUMBNAIL.quality),
  );
  return { ...(await encode(picture, PHOTO_QUALITY)), thumbnail };
}
