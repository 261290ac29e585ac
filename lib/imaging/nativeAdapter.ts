import { ImageManipulator } from 'expo-image-manipulator';
import { base64_variants, to_base64 } from 'react-native-libsodium';
import { photoTools, type NativeImage } from '@/modules/photo-tools';
import { halvingSteps, longSideOf, type Rect, type Size } from '@/services/images/geometry';
import type { ImageAdapter, Paint, Picture, Pixels } from '@/services/images/ports';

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
    const context = ImageManipulator.manipulate(this.image);
    try {
      for (const step of halvingSteps(this.size, size)) context.resize(step);
      return new NativePicture(await context.renderAsync(), size);
    } finally {
      context.release();
    }
  }

  /** The manipulator's `saveAsync` would write a plain file. */
  encodeJpeg(quality: number): Promise<Uint8Array> {
    return photoTools().encodeJpeg(this.image, quality);
  }

  release(): void {
    this.image.release();
  }
}

export const nativeAdapter: ImageAdapter<NativePicture> = {
  // The manipulator takes bytes only as a data address, and decodes at full size: too much for a phone's memory.
  async decode(bytes, header, limit) {
    const image = await photoTools().decode(bytes, longSideOf(limit(header)));
    return new NativePicture(image, photoTools().sizeOf(image));
  },

  link: (bytes, mimeType) => ({
    uri: `data:${mimeType};base64,${to_base64(bytes, base64_variants.ORIGINAL)}`,
    release: () => undefined,
  }),
};
