import type { Point } from '@/services/images/geometry';
import { type Box, boxBetween, dragCorner, moveBox } from '@/services/redaction/boxes';
import { addShape, type Edits, placeShape } from '@/services/redaction/edits';
import { shapeAt, toPhoto, toPhotoDistance, toStage } from '@/services/redaction/viewport';
import type { Drag, Pointer } from '../stage/gestures';
import { cornerAt } from './adjustments';
import type { Editing } from './editing';

/** A browser follows a tap or a drag with a click on whichever box lies on top. */
const ECHO_MS = 400;
/** A drag that draws less than this, on the stage, was a tap that slipped. */
const SLIP = 12;

const isOnPhoto = ({ x, y }: Point): boolean => Math.min(x, y) >= 0 && Math.max(x, y) <= 1;

/** What taps and drags on the photo mean in the editor. */
export class Pointing implements Pointer {
  private endedAt = -Infinity;

  constructor(private readonly editing: Editing) {}

  /** A box was activated, as by the keyboard or a screen reader. */
  press(id: number): void {
    if (performance.now() - this.endedAt > ECHO_MS) this.editing.select(id);
  }

  tap(at: Point): void {
    const { editing } = this;
    const { frame } = editing.zoom;
    const shape = shapeAt(editing.edits.shapes, frame, at);
    this.endedAt = performance.now();
    if (shape) editing.select(shape.id);
    else if (isOnPhoto(toPhoto(frame, at))) editing.addAt(at);
    else editing.store.setState({ selectedId: null });
  }

  /** Only boxes of the current mode move, so that drawing a cover beside a face cannot pull its blur away. */
  dragFrom(start: Point): Drag {
    const { editing } = this;
    const { selected, edits, state } = editing;
    const { frame } = editing.zoom;
    const corner = selected && cornerAt(toStage(frame, selected.box), start);
    const holdsSelected = selected && (corner || shapeAt([selected], frame, start));
    const movable = edits.shapes.filter(({ kind }) => kind === state.mode);
    const shape = holdsSelected ? selected : shapeAt(movable, frame, start);
    if (!shape) return this.drawFrom(start);

    editing.store.setState({ selectedId: shape.id });
    return this.follow(
      (to) => {
        const by = toPhotoDistance(frame, { x: to.x - start.x, y: to.y - start.y });
        return corner ? dragCorner(shape.box, corner, by) : moveBox(shape.box, by);
      },
      (box) => placeShape(editing.edits, shape.id, box),
      (box) => editing.place(shape.id, box, corner ? 'resized' : 'moved'),
    );
  }

  private drawFrom(start: Point): Drag {
    const { editing } = this;
    const { frame } = editing.zoom;
    return this.follow(
      (to) => boxBetween(toPhoto(frame, start), toPhoto(frame, to)),
      (box) => addShape(editing.edits, editing.state.mode, box),
      (box) => {
        const { width, height } = toStage(frame, box);
        if (Math.max(width, height) < SLIP) this.tap(start);
        else editing.add(box);
      },
    );
  }

  private follow(
    boxAt: (to: Point) => Box,
    previewOf: (box: Box) => Edits,
    commit: (box: Box) => void,
  ): Drag {
    const { store } = this.editing;
    let box: Box | undefined;
    return {
      move(to) {
        box = boxAt(to);
        store.setState({ preview: previewOf(box) });
      },
      end: (completed) => {
        this.endedAt = performance.now();
        if (completed && box) commit(box);
        store.setState({ preview: null });
      },
    };
  }
}
