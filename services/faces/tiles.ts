import { wholeOf, type Rect, type Size } from '../images/geometry';

const TILE_SHARE = 0.6;

/** The whole photo, then four overlapping parts, for detectors that miss what is small in their view. */
export function tiledAreas(photo: Size): Rect[] {
  const width = Math.ceil(photo.width * TILE_SHARE);
  const height = Math.ceil(photo.height * TILE_SHARE);
  const tiles = [0, photo.height - height].flatMap((y) =>
    [0, photo.width - width].map((x) => ({ x, y, width, height })),
  );
  return [wholeOf(photo), ...tiles];
}
