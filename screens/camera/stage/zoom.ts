import { createStore } from 'zustand/vanilla';
import type { Point, Rect, Size } from '@/services/images/geometry';
import type { Box } from '@/services/redaction/boxes';
import {
  FITTED,
  type Layout,
  panBy,
  photoFrame,
  reveal,
  type Viewport,
  zoomTo,
} from '@/services/redaction/viewport';

/** `frame` is where the whole photo lies on the stage. */
type Sight = { viewport: Viewport; stage: Size; frame: Rect };

const UNMEASURED: Size = { width: 1, height: 1 };

/** Which part of a photo a stage shows. */
export class Zoom {
  readonly sight;

  constructor(public photo: Size) {
    this.sight = createStore(() => this.sightOf(FITTED, UNMEASURED));
  }

  get frame(): Rect {
    return this.sight.getState().frame;
  }

  get level(): number {
    return this.viewport.zoom;
  }

  get layout(): Layout {
    return { photo: this.photo, stage: this.sight.getState().stage };
  }

  /** Goes on to another photo, fitted. */
  turnTo(photo: Size): void {
    this.photo = photo;
    this.sight.setState(this.sightOf(FITTED, this.layout.stage));
  }

  resize({ width, height }: Size): void {
    if (width > 0 && height > 0) this.sight.setState(this.sightOf(this.viewport, { width, height }));
  }

  pan(by: Point): void {
    this.show(panBy(this.viewport, this.layout, by));
  }

  /** What is under `at` stays there. */
  zoomTo(level: number, at?: Point): void {
    this.show(zoomTo(this.viewport, this.layout, level, at));
  }

  reveal(box: Box): void {
    this.show(reveal(this.viewport, this.layout, box));
  }

  private get viewport(): Viewport {
    return this.sight.getState().viewport;
  }

  private show(viewport: Viewport): void {
    if (viewport !== this.viewport) this.sight.setState(this.sightOf(viewport, this.layout.stage));
  }

  private sightOf(viewport: Viewport, stage: Size): Sight {
    return { viewport, stage, frame: photoFrame(viewport, { photo: this.photo, stage }) };
  }
}
