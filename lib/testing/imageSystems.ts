import { areaOf, toFractions, wholeOf, type Rect, type Size } from '@/services/images/geometry';
import type { Pixels } from '@/services/images/ports';
import { MemoryPicture } from '@/services/images/testing/memoryPicture';
import { colourAt, drawn, jpegOf, pixelsOf, stretched } from '../imaging/testing/pictures';

// A phone's and a browser's drawing and face finding, over plain pixels. They read only JPEG and write no text.

export const device = { failing: false, canvases: [] as Size[], workers: 0 };

/** Small canvases, such as the probe's, may be left to the garbage collector. */
export const heldPictures = () =>
  MemoryPicture.unreleased + device.canvases.filter((canvas) => areaOf(canvas) > 16 * 16).length;

function unlessFailing<T>(result: T) {
  if (device.failing) throw new Error('Out of memory');
  return result;
}

/** Here a face is whatever is dark. */
function facesIn(pixels: Pixels, area: Rect): Rect[] {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let y = 0; y < area.height; y++) {
    for (let x = 0; x < area.width; x++) {
      if (colourAt(pixels, area.x + x, area.y + y) >> 16 > 128) continue;
      [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x + 1), y + 1];
    }
  }
  return right > 0 ? [{ x: left, y: top, width: right - left, height: bottom - top }] : [];
}

export const ImageManipulator = {
  manipulate(source) {
    let size: Size | undefined;
    return {
      resize: (step: Size) => (size = step),
      async renderAsync() {
        const pixels = source.pixels ?? pixelsOf(Buffer.from(source.split(',')[1], 'base64'));
        const picture = new MemoryPicture(stretched(pixels, size ?? pixels));
        return Object.assign(picture, picture.size);
      },
      release() {},
    };
  },
};

export const photoTools = () => ({
  async paint(image, paints) {
    const copy = new MemoryPicture(image.pixels);
    await copy.paint(paints);
    return copy;
  },
  read: async (image, area) => (await image.read(area)).data,
  encodeJpeg: async (image) => unlessFailing(await image.encodeJpeg()),
  findFaces: async (image, area) => unlessFailing(facesIn(image.pixels, area)),
});

/** It is its own context. */
class OffscreenCanvas {
  canvas = this;
  fillStyle = '';
  data: Pixels['data'];

  constructor(
    public width: number,
    public height: number,
  ) {
    this.data = drawn(this, () => 0).data;
    device.canvases.push(this);
  }

  private draw({ x, y, width, height }: Rect, colour: (x: number, y: number) => number) {
    this.data = drawn(this, (column, row) =>
      column >= x && column < x + width && row >= y && row < y + height
        ? colour(column - x, row - y)
        : colourAt(this, column, row),
    ).data;
  }

  getContext = () => this;
  fillText() {}
  fillRect(x: number, y: number, width: number, height: number) {
    const colour = this.fillStyle === 'white' ? 0xffffff : parseInt(this.fillStyle.slice(1), 16);
    this.draw({ x, y, width, height }, () => colour);
  }
  drawImage(source: Pixels, x: number, y: number, width: number, height: number) {
    const scaled = stretched(source, { width, height });
    this.draw({ x, y, width, height }, (column, row) => colourAt(scaled, column, row));
  }
  putImageData = ({ data }: Pixels) => (this.data = data);
  getImageData = (x: number, y: number, width: number, height: number) =>
    drawn({ width, height }, (column, row) => colourAt(this, x + column, y + row));
  async convertToBlob() {
    const blob = new Blob([jpegOf(this)]);
    return areaOf(this) > 16 * 16 ? unlessFailing(blob) : blob;
  }
}

class Worker {
  onmessage!: (event: object) => void;

  constructor() {
    device.workers++;
  }
  postMessage(passes: { pixels: Pixels }[]) {
    const answer = passes.map(({ pixels }) =>
      facesIn(pixels, wholeOf(pixels)).map((face) => ({ box: toFractions(face, pixels), score: 0.9 })),
    );
    queueMicrotask(() => this.onmessage({ data: device.failing ? { fault: 'failed' } : { answer } }));
  }
  terminate = () => device.workers--;
}

export const browserImaging = {
  OffscreenCanvas,
  Worker,
  ImageData: class {
    constructor(public data: Uint8ClampedArray) {}
  },
  createImageBitmap: async (blob: Blob) => ({
    ...pixelsOf(Buffer.from(await blob.arrayBuffer())),
    close() {},
  }),
};
