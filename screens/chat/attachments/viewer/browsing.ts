import type { Point } from '@/services/images/geometry';
import { Listeners } from '@/utils/listeners';
import type { Drag, Pointer } from '../../../camera/stage/gestures';
import { lookingThrough } from '../../../camera/stage/looking';
import type { Zoom } from '../../../camera/stage/zoom';

const DOUBLE_TAP_MS = 300;
const SWIPE = 60;

/** One finger in the viewer: a double tap zooms, and a drag pans or, on a whole photo, turns the page. */
export class Browsing implements Pointer {
  /** 1 for the next photo, -1 for the previous one. */
  readonly swipes = new Listeners<number>();
  private tappedAt = -Infinity;

  constructor(private readonly zoom: Zoom) {}

  tap(at: Point): void {
    const isSecond = performance.now() - this.tappedAt < DOUBLE_TAP_MS;
    this.tappedAt = isSecond ? -Infinity : performance.now();
    if (isSecond) lookingThrough(this.zoom).tap(at);
  }

  dragFrom(start: Point): Drag {
    if (this.zoom.level > 1) return lookingThrough(this.zoom).dragFrom(start);
    let last = start;
    return {
      move: (to) => void (last = to),
      end: (completed) => {
        const [x, y] = [last.x - start.x, last.y - start.y];
        if (completed && Math.abs(x) > Math.max(SWIPE, Math.abs(y))) this.swipes.notify(-Math.sign(x));
      },
    };
  }
}
