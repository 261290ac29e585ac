import { mergeSightings, type Sighting } from '@/services/faces/merge';
import { withLongSide } from '@/services/images/geometry';
import { readResized, withPicture } from '@/services/images/pictures';
import type { Picture } from '@/services/images/ports';
import type { Box } from '@/services/redaction/boxes';
import { canvasAdapter } from './imaging/canvasAdapter';
import type { Pass } from './imaging/faceNetwork';
import { askWorker } from './imaging/workerCalls';

type Plan = { longSide: number; mirrored: boolean };

/** Two workers with about equal work. Sizes and mirror images miss different faces. */
const WORKERS: Plan[][] = [
  [{ longSide: 1280, mirrored: true }],
  [
    { longSide: 1024, mirrored: false },
    { longSide: 512, mirrored: true },
    { longSide: 128, mirrored: false },
  ],
];

async function preparePass(picture: Picture, { longSide, mirrored }: Plan): Promise<Pass> {
  return { pixels: await readResized(picture, withLongSide(picture.size, longSide)), mirrored };
}

/** Boxes over the faces in a photo, found on this device. Rejects with an ImageError, also when aborted. */
export function findFaces(bytes: Uint8Array, signal?: AbortSignal): Promise<Box[]> {
  return withPicture(canvasAdapter, bytes, async (picture) => {
    const answers = WORKERS.map(async (plans) => {
      const passes = await Promise.all(plans.map((plan) => preparePass(picture, plan)));
      return askWorker<Sighting[][]>('faceFinder', passes, signal);
    });
    return mergeSightings((await Promise.all(answers)).flat(), picture.size);
  });
}
