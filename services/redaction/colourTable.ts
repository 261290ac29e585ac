import { colourOf, type Channels } from '../images/colours';
import { areaOf, bottomOf, fitWithin, rightOf, type Rect, type Size } from '../images/geometry';
import { readResized } from '../images/pictures';
import type { Colour, Picture, Pixels } from '../images/ports';

const SAMPLE_LONG_SIDE = 512;
const CHANNELS = 3;

/** A summed-area table over a small copy of a photo: the mean colour of any rectangle in four look-ups. */
export class ColourTable {
  readonly size: Size;
  private readonly sums: Uint32Array;

  static async of(picture: Picture): Promise<ColourTable> {
    return new ColourTable(await readResized(picture, fitWithin(picture.size, SAMPLE_LONG_SIDE)));
  }

  constructor({ width, height, data }: Pixels) {
    const stride = (width + 1) * CHANNELS;
    const sums = new Uint32Array(stride * (height + 1));
    for (let channel = 0; channel < CHANNELS; channel++) {
      for (let y = 0; y < height; y++) {
        let rowSum = 0;
        for (let x = 0; x < width; x++) {
          const above = y * stride + (x + 1) * CHANNELS + channel;
          rowSum += data[(y * width + x) * 4 + channel]!;
          sums[above + stride] = sums[above]! + rowSum;
        }
      }
    }
    this.size = { width, height };
    this.sums = sums;
  }

  /** Over pieces that don't overlap, in whole pixels of the small copy. Undefined if there are none. */
  mean(pieces: Rect[]): Colour | undefined {
    const count = pieces.reduce((sum, piece) => sum + areaOf(piece), 0);
    if (count === 0) return undefined;
    const meanOf = (channel: number): number =>
      Math.round(pieces.reduce((sum, piece) => sum + this.sum(piece, channel), 0) / count);
    const channels: Channels = [meanOf(0), meanOf(1), meanOf(2)];
    return colourOf(channels);
  }

  private sum(rect: Rect, channel: number): number {
    const at = (x: number, y: number): number =>
      this.sums[(y * (this.size.width + 1) + x) * CHANNELS + channel]!;
    const [right, bottom] = [rightOf(rect), bottomOf(rect)];
    return at(right, bottom) - at(rect.x, bottom) - at(right, rect.y) + at(rect.x, rect.y);
  }
}
