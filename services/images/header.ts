import { imageDimensionsFromData, type ImageType } from 'image-dimensions';
import { ImageError } from './errors';
import { areaOf, type Size } from './geometry';

const MAX_MEGAPIXELS = 100;

/** The size is as stored, before any turn that the file asks for. */
export type ImageHeader = Size & { type: ImageType };

/** Undefined unless the bytes start a JPEG, PNG, WebP, GIF, HEIC or AVIF picture. Decodes nothing. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | undefined {
  const header = imageDimensionsFromData(bytes);
  return header && areaOf(header) > 0 ? header : undefined;
}

export function checkPixelCount(size: Size): void {
  if (areaOf(size) > MAX_MEGAPIXELS * 1e6) throw new ImageError('tooLarge');
}

/** The gate before every decoder. */
export function acceptedHeader(bytes: Uint8Array): ImageHeader {
  const header = readImageHeader(bytes);
  if (!header) throw new ImageError('unreadable');
  checkPixelCount(header);
  return header;
}
