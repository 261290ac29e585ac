import { expect, test, vi } from 'vitest';
import { centreOf } from '@/services/images/geometry';
import { MemoryPicture } from '@/services/images/testing/memoryPicture';
import { addShape, NO_EDITS } from '@/services/redaction/edits';
import { findFaces } from './faces';
import { images } from './images';
import { colourAt, drawn, jpegOf, pixelsOf } from './imaging/testing/pictures';

// The phones' adapter against stand-ins for the native calls. It shows our side of them, and no more.

const FACE = { x: 2700, y: 20, width: 40, height: 40 };
const asRef = (picture) => Object.assign(picture, picture.size);

vi.mock('react-native-libsodium', () => ({
  base64_variants: {},
  to_base64: (bytes) => Buffer.from(bytes).toString('base64'),
}));

vi.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate(source) {
      const pixels = source.pixels ?? pixelsOf(Buffer.from(source.split(',')[1], 'base64'));
      let size = pixels;
      return {
        resize: (step) => (size = step),
        renderAsync: async () => asRef(await MemoryPicture.prototype.resized.call({ pixels }, size)),
        release() {},
      };
    },
  },
}));

vi.mock('@/modules/photo-tools', () => ({
  photoTools: () => ({
    async paint(image, paints) {
      const copy = new MemoryPicture(image.pixels);
      await copy.paint(paints);
      return copy;
    },
    read: async (image, area) => (await image.read(area)).data,
    encodeJpeg: (image) => image.encodeJpeg(),
    // Only the top right tile sees the face.
    findFaces: async (_, area) => (area.x > 0 && area.y === 0 ? [{ ...FACE, x: FACE.x - area.x }] : []),
  }),
}));

const PHOTO = jpegOf(drawn({ width: 768, height: 48 }, () => 0xffffff));

test('a cover is in the photo and its thumbnail, and every native image is released', async () => {
  const edits = addShape(NO_EDITS, 'cover', { x: 0, y: 0, width: 0.5, height: 1 });
  const photo = await images.redact(PHOTO, edits);
  expect([photo.width, photo.thumbnail.width]).toEqual([768, 512]);
  for (const { bytes, width } of [photo, photo.thumbnail]) {
    const red = (x) => colourAt(pixelsOf(bytes), x * width, 10) >> 16;
    expect([red(0.25) < 30, red(0.75) > 225]).toEqual([true, true]);
  }
  expect(MemoryPicture.unreleased).toBe(0);
});

test('a face seen in one tile is placed on the whole photo', async () => {
  const centres = (await findFaces(PHOTO)).map(centreOf);
  expect(centres).toEqual([{ x: expect.closeTo(2720 / 3072), y: expect.closeTo(40 / 192) }]);
  expect(MemoryPicture.unreleased).toBe(0);
});
