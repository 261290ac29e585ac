import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import { base64_variants, to_base64 } from 'react-native-libsodium';
import { photoTools, type NativeImage } from '@/modules/photo-tools';
import { areaOf, halvingSteps, type Rect, type Size } from '@/services/images/geometry';
import type { ImageAdapter, Paint, Picture, Pixels } from '@/services/images/ports';

const dataUri = (bytes: Uint8Array, mimeType: string): string =>
  `data:${mimeType};base64,${to_base64(bytes, base64_variants.ORIGINAL)}`;

/** The manipulator decodes, turns upright and resizes. Its `saveAsync` writes a plain file, so it is not used. */
async function render(source: string | NativeImage, steps: Size[]): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const step of steps) context.resize(step);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export class NativePicture implements Picture {
  constructor(
    public image: NativeImage,
    readonly size: Size,
  ) {}

  async paint(paints: Paint[]): Promise<void> {
    const painted = await photoTools().paint(this.image, paints);
    this.image.release();
    this.image = painted;
  }

  async read(area: Rect): Promise<Pixels> {
    return { width: area.width, height: area.height, data: await photoTools().read(this.image, area) };
  }

  async resized(size: Size): Promise<NativePicture> {
    return pictureOf(await render(this.image, halvingSteps(this.size, size)));
  }

  encodeJpeg(quality: number): Promise<Uint8Array> {
    return photoTools().encodeJpeg(this.image, quality);
  }

  release(): void {
    this.image.release();
  }
}

const pictureOf = (image: ImageRef): NativePicture =>
  new NativePicture(image, { width: image.width, height: image.height });

export const nativeAdapter: ImageAdapter<NativePicture> = {
  async decode(bytes, { type }, limit) {
    let picture = pictureOf(await render(dataUri(bytes, `image/${type}`), []));
    const kept = limit(picture.size);
    if (areaOf(kept) < areaOf(picture.size)) {
      const full = picture;
      picture = await full.resized(kept).finally(() => full.release());
    }
    // Painting nothing puts it on white, in sRGB.
    await picture.paint([]);
    return picture;
  },

  link: (bytes, mimeType) => ({ uri: dataUri(bytes, mimeType), release: () => undefined }),
};
