import { clamp } from '@/utils/clamp';
import { ImageError } from '../images/errors';
import {
  areaOf,
  fromEdges,
  inflate,
  intersect,
  longSideOf,
  roundOutwards,
  scaleRect,
  subtract,
  wholeOf,
  type Rect,
  type Size,
} from '../images/geometry';
import type { Colour, Paint } from '../images/ports';
import { WHOLE_PHOTO, type Box } from './boxes';
import type { ColourTable } from './colourTable';
import type { Edits, Shape } from './edits';
import { layOutText } from './textLayout';

/** With 6, a detector still finds a third of the faces. */
export const MAX_CELLS = 4;
/** JPEG smears each pixel over its block of 16, and the block's colour one pixel further. */
const JPEG_BLOCK = 16;
const COLOUR_BLEED = 1;

/** These are part of the photo, so they are the same in both themes. */
const INK: Colour = 0x0f172a;
const PAPER: Colour = 0xffffff;

function clip(rect: Rect, photo: Size): Rect {
  const inside = intersect(rect, wholeOf(photo));
  if (!inside) throw new ImageError('failed');
  return inside;
}

export function solidPaint(id: string, rect: Rect, colour: Colour): Paint {
  return { id, rect, columns: 1, rows: 1, cells: [colour], lines: [] };
}

function paintSolidShape({ id, kind, box, text }: Shape, photo: Size): Paint {
  const rect = clip(inflate(roundOutwards(scaleRect(box, photo), JPEG_BLOCK), COLOUR_BLEED), photo);
  if (kind === 'cover') return solidPaint(String(id), rect, INK);
  return { ...solidPaint(String(id), rect, PAPER), lines: layOutText(text, rect, INK) };
}

/** The covers, then the text boxes. They take nothing from the photo. */
export function solidPaints({ shapes }: Edits, photo: Size): Paint[] {
  return ['cover', 'text']
    .flatMap((kind) => shapes.filter((shape) => shape.kind === kind))
    .map((shape) => paintSolidShape(shape, photo));
}

/** The paint's cells, row by row, as rectangles that tile `rect`. */
export function cellRects({ rect, columns, rows }: Pick<Paint, 'rect' | 'columns' | 'rows'>): Rect[] {
  const edgeX = (column: number): number => Math.round(rect.x + (rect.width * column) / columns);
  const edgeY = (row: number): number => Math.round(rect.y + (rect.height * row) / rows);
  return Array.from({ length: columns * rows }, (_, index) => {
    const [column, row] = [index % columns, Math.floor(index / columns)];
    return fromEdges(edgeX(column), edgeY(row), edgeX(column + 1), edgeY(row + 1));
  });
}

function paintBlur(id: string, box: Box, photo: Size, colours: ColourTable, solids: Rect[]): Paint {
  const rect = clip(roundOutwards(scaleRect(box, photo)), photo);
  const sampled = clip(roundOutwards(scaleRect(box, colours.size)), colours.size);
  const cellSide = longSideOf(rect) / MAX_CELLS;
  const count = (side: keyof Size): number =>
    clamp(Math.round(rect[side] / cellSide), 1, Math.min(MAX_CELLS, sampled[side]));
  const grid = { columns: count('width'), rows: count('height') };

  const holes = solids.filter((solid) => intersect(solid, sampled));
  const cells = cellRects({ rect: sampled, ...grid }).map(
    (cell) => colours.mean(subtract(cell, holes)) ?? INK,
  );
  return { id, rect, ...grid, cells, lines: [] };
}

const cellArea = (paint: Paint): number => areaOf(paint.rect) / paint.cells.length;

/**
 * The one description of an edited photo, bottom layer first, for the screen and the export alike.
 * A blur's means leave out what is under a cover or a text box. Coarse blurs lie over fine ones,
 * so that a small box never opens a sharper window into a large one.
 */
export function paintList(edits: Edits, photo: Size, colours: ColourTable): Paint[] {
  const solids = solidPaints(edits, photo);
  const toSample = { width: colours.size.width / photo.width, height: colours.size.height / photo.height };
  const holes = solids.map(({ rect }) => roundOutwards(scaleRect(rect, toSample)));

  const areas = edits.blurAll
    ? [{ id: 'all', box: WHOLE_PHOTO }]
    : edits.shapes.filter((shape) => shape.kind === 'blur');
  const blurs = areas.map(({ id, box }) => paintBlur(String(id), box, photo, colours, holes));
  return [...blurs.sort((a, b) => cellArea(a) - cellArea(b)), ...solids];
}
