import { afterEach, describe, expect, test, vi } from 'vitest';
import { centreOf } from '@/services/images/geometry';
import { addShape, NO_EDITS } from '@/services/redaction/edits';
import { findFaces as findOnPhones } from './faces.ts';
import { findFaces as findInBrowsers } from './faces.web';
import { images as onPhones } from './images.ts';
import { images as inBrowsers } from './images.web';
import { colourAt, drawn, jpegOf, metadataMarkers, pixelsOf, withExif } from './imaging/testing/pictures';
import { browserImaging, device, heldPictures } from './testing/imageSystems';

// The adapters' side of drawing and face finding. A real canvas and the real detector are tested in e2e/.

vi.mock('react-native-libsodium', () => ({
  base64_variants: {},
  to_base64: (bytes) => Buffer.from(bytes).toString('base64'),
}));
vi.mock('expo-image-manipulator', () => import('./testing/imageSystems'));
vi.mock('@/modules/photo-tools', () => import('./testing/imageSystems'));
for (const [name, value] of Object.entries(browserImaging)) vi.stubGlobal(name, value);

const SIZE = { width: 768, height: 24 };
const BLANK = jpegOf(drawn(SIZE, () => 0xffffff));
const ONE_FACE = jpegOf(drawn(SIZE, (x, y) => (x >= 672 && x < 680 && y >= 16 ? 0 : 0xffffff)));
const LEFT_HALF = { x: 0, y: 0, width: 0.5, height: 1 };

const refusal = (reason: string) => ({ name: 'ImageError', reason });

afterEach(async () => {
  device.failing = false;
  await expect.poll(() => [heldPictures(), device.workers]).toEqual([0, 0]);
});

describe.each([
  ['a phone', onPhones, findOnPhones],
  ['a browser', inBrowsers, findInBrowsers],
])('%s releases every picture and worker, when it', (_, images, findFaces) => {
  test('prepares a photo and its thumbnail, without the place where it was taken', async () => {
    const { thumbnail, ...photo } = await images.prepare(withExif(BLANK));
    expect([photo, thumbnail]).toMatchObject([SIZE, { width: 512, height: 16 }]);
    expect([photo, thumbnail].flatMap(({ bytes }) => metadataMarkers(bytes))).toEqual([]);
  });

  test('paints a cover into the photo and its thumbnail', async () => {
    const photo = await images.redact(BLANK, addShape(NO_EDITS, 'cover', LEFT_HALF));
    for (const { bytes, width } of [photo, photo.thumbnail]) {
      const red = (x) => colourAt(pixelsOf(bytes), x * width, 10) >> 16;
      expect([red(0.25) < 30, red(0.75) > 225]).toEqual([true, true]);
    }
  });

  test('links to a photo’s bytes', async () => {
    const { uri, release } = images.link(BLANK);
    const linked = await (await fetch(uri)).blob();
    release();
    expect([linked.type, Buffer.from(await linked.arrayBuffer())]).toEqual(['image/jpeg', BLANK]);
  });

  test('places one box on a face that several passes see, and none on a blank photo', async () => {
    const centres = (await findFaces(ONE_FACE)).map(centreOf);
    expect(centres).toEqual([{ x: expect.closeTo(676 / 768), y: expect.closeTo(20 / 24, 0.7) }]);
    expect(await findFaces(BLANK)).toEqual([]);
  });

  test('refuses a text, and a photo that is cut short', async () => {
    for (const bytes of [Buffer.from('Dear parents'), ONE_FACE.subarray(0, -200)]) {
      await expect(images.prepare(bytes)).rejects.toMatchObject(refusal('unreadable'));
      await expect(findFaces(bytes)).rejects.toMatchObject(refusal('unreadable'));
    }
  });

  test('fails, and gives neither the original nor "no faces" instead', async () => {
    device.failing = true;
    await expect(images.redact(BLANK, NO_EDITS)).rejects.toMatchObject(refusal('failed'));
    await expect(findFaces(ONE_FACE)).rejects.toMatchObject(refusal('failed'));
  });

  test('is told to stop a search', async () => {
    const abort = new AbortController();
    const search = findFaces(ONE_FACE, abort.signal);
    abort.abort();
    await expect(search).rejects.toMatchObject(refusal('failed'));
  });
});
