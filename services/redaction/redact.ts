import { matchesColours } from '../images/colours';
import { ImageError } from '../images/errors';
import { bottomOf, type Rect } from '../images/geometry';
import type { Colour, Picture } from '../images/ports';
import { ColourTable } from './colourTable';
import { Edits } from './edits';
import { paintList, solidPaint, solidPaints } from './paintList';

/** A colour that no photo has along a whole edge. */
const ERASED: Colour = 0xff00ff;
/** Some browsers add faint noise to whatever is read from a canvas. */
const NOISE = 8;

async function checkErased(picture: Picture, rect: Rect): Promise<void> {
  for (const y of [rect.y, bottomOf(rect) - 1]) {
    const { data } = await picture.read({ ...rect, y, height: 1 });
    if (!matchesColours(data, rect.width, () => ERASED, NOISE)) throw new ImageError('failed');
  }
}

/** Paints the edits into the picture, or rejects. */
export async function redact(picture: Picture, unchecked: Edits): Promise<void> {
  const edits = Edits.parse(unchecked);

  // Shrinking mixes neighbouring pixels, so what is covered goes before the means are taken.
  await picture.paint(solidPaints(edits, picture.size));
  const paints = paintList(edits, picture.size, await ColourTable.of(picture));

  // Each box is first wiped and seen to be wiped. Whatever a painter gets wrong after that shows no face.
  await picture.paint(paints.map(({ id, rect }) => solidPaint(id, rect, ERASED)));
  for (const { rect } of paints) await checkErased(picture, rect);

  await picture.paint(paints);
}
