import { ColourTable } from '../redaction/colourTable';
import type { Edits } from '../redaction/edits';
import { redact } from '../redaction/redact';
import { acceptedHeader } from './header';
import { encodePhoto, withPicture, type Photo } from './pictures';
import type { ImageAdapter, ImageLink } from './ports';

/** Each call fails only with an ImageError, and never falls back to the bytes that it was given. */
export class Images {
  constructor(private readonly adapter: ImageAdapter) {}

  /** Any accepted picture, as an upright JPEG with no metadata. */
  prepare(bytes: Uint8Array): Promise<Photo> {
    return withPicture(this.adapter, bytes, encodePhoto);
  }

  /** The photo with its edits painted in: the only form in which a class photo may leave. */
  redact(bytes: Uint8Array, edits: Edits): Promise<Photo> {
    return withPicture(this.adapter, bytes, async (picture) => {
      await redact(picture, edits);
      return encodePhoto(picture);
    });
  }

  /** For `paintList` on the screen. The photo's thumbnail is enough, and much quicker. */
  colours(bytes: Uint8Array): Promise<ColourTable> {
    return withPicture(this.adapter, bytes, ColourTable.of);
  }

  link(bytes: Uint8Array): ImageLink {
    return this.adapter.link(bytes, `image/${acceptedHeader(bytes).type}`);
  }
}
