import { mergeSightings, type Sighting } from '@/services/faces/merge';
import { failingAs } from '@/services/images/errors';
import { halvingSteps, type Size, withLongSide } from '@/services/images/geometry';
import { readResized, using, withPicture } from '@/services/images/pictures';
import type { Picture } from '@/services/images/ports';
import type { Box } from '@/services/redaction/boxes';
import { canvasAdapter } from './imaging/canvasAdapter';
import type { Pass } from './imaging/faceNetwork';
import { askWorker } from './imaging/workerCalls';

type Plan = { longSide: number; mirrored: boolean };

const LONGEST_SIDE = 1280;
/** Two workers with about equal work. Sizes and mirror images miss different faces. */
const WORKERS: Plan[][] = [
  [{ longSide: LONGEST_SIDE, mirrored: true }],
  [
    { longSide: 1024, mirrored: false },
    { longSide: 512, mirrored: true },
    { longSide: 128, mirrored: false },
  ],
];

/** All passes shrink from one copy at half the size, where that is still larger than each of them. */
function sharedStep({ size }: Picture): Size {
  const [first = size, next] = halvingSteps(size, withLongSide(size, LONGEST_SIDE));
  return next ? first : size;
}

async function preparePasses(photo: Picture): Promise<Pass[][]> {
  return using(photo.resized(sharedStep(photo)), (picture) => {
    const prepare = async ({ longSide, mirrored }: Plan): Promise<Pass> => ({
      pixels: await readResized(picture, withLongSide(photo.size, longSide)),
      mirrored,
    });
    return Promise.all(WORKERS.map((plans) => Promise.all(plans.map(prepare))));
  });
}

/** Boxes over the faces in a photo, found on this device. Rejects with an ImageError, also when aborted. */
export function findFaces(bytes: Uint8Array, signal?: AbortSignal): Promise<Box[]> {
  const prepared = withPicture(canvasAdapter, bytes, async (photo) => ({
    size: photo.size,
    passes: await preparePasses(photo),
  }));
  return failingAs('failed', async () => {
    const answers = WORKERS.map((_, index) =>
      askWorker<Sighting[][]>(
        'faceFinder',
        prepared.then(({ passes }) => passes[index]),
        signal,
      ),
    );
    return mergeSightings((await Promise.all(answers)).flat(), (await prepared).size);
  });
}
