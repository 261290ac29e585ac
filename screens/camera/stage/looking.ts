import type { Pointer } from './gestures';
import type { Zoom } from './zoom';

const CLOSER = 3;

/** A tap zooms in or out, and a drag pans. */
export function lookingThrough(zoom: Zoom): Pointer {
  return {
    tap: (at) => zoom.zoomTo(zoom.level > 1 ? 1 : CLOSER, at),
    dragFrom(start) {
      let last = start;
      return {
        move(to) {
          zoom.pan({ x: to.x - last.x, y: to.y - last.y });
          last = to;
        },
        end() {},
      };
    },
  };
}
