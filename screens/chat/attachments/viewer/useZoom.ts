import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import { keyProps, type KeyPress, watchWheel } from '@/lib/deskInput';
import type { Point, Rect, Size } from '@/services/images/geometry';
import { FITTED, MAX_ZOOM, panBy, photoFrame, zoomTo } from '@/services/redaction/viewport';

export const DIRECTIONS = {
  left: { x: 1, y: 0 },
  up: { x: 0, y: 1 },
  down: { x: 0, y: -1 },
  right: { x: -1, y: 0 },
};
export type Direction = keyof typeof DIRECTIONS;

const ARROW_KEYS: Record<string, Direction> = {
  ArrowLeft: 'left',
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowRight: 'right',
};
const ZOOM_KEYS: Record<string, number> = { '+': 2, '=': 2, '-': 1 / 2, '0': 1 / MAX_ZOOM };
const DOUBLE_TAP = { ms: 300, zoom: 3 };
const TAP_SLOP = 10;
const SWIPE = 60;

/** The middle of the fingers, and how far apart two of them are. */
type Grip = Point & { spread: number; fingers: number };

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [one = nativeEvent, other = one] = nativeEvent.touches;
  return {
    x: (one.pageX + other.pageX) / 2,
    y: (one.pageY + other.pageY) / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
    fingers: nativeEvent.touches.length,
  };
}

export type Zoom = {
  zoom: number;
  /** Where the photo lies on the stage. */
  frame: Rect;
  zoomBy(factor: number): void;
  look(direction: Direction): void;
  stageProps: ViewProps;
  /** For a view around everything that can have the focus. */
  keys: object;
};

/** Pinch, drag, double tap, swipe, wheel and keys on a photo. Each new `photoKey` starts fitted. */
export function useZoom(
  stageView: View | null,
  photoKey: string,
  photo: Size,
  step: (by: number) => void,
): Zoom {
  const [stage, setStage] = useState<Size>({ width: 1, height: 1 });
  const [held, setHeld] = useState({ photoKey, viewport: FITTED });
  if (held.photoKey !== photoKey) setHeld({ photoKey, viewport: FITTED });
  const { viewport } = held;
  const layout = { photo, stage };
  const touch = useRef<{ origin: Point; first: Grip; last: Grip; pinched: boolean } | null>(null);
  const lastTapAt = useRef(-Infinity);

  const move = (change: (from: typeof FITTED) => typeof FITTED): void =>
    setHeld((now) => ({ photoKey, viewport: change(now.viewport) }));
  const zoomBy = (factor: number, at?: Point): void =>
    move((from) => zoomTo(from, layout, from.zoom * factor, at));
  const pan = (by: Point): void => move((from) => panBy(from, layout, by));
  const look = (direction: Direction): void =>
    pan({ x: (DIRECTIONS[direction].x * stage.width) / 3, y: (DIRECTIONS[direction].y * stage.height) / 3 });

  function onKey({ key, command }: KeyPress): boolean {
    const [direction, factor] = command ? [] : [ARROW_KEYS[key], ZOOM_KEYS[key]];
    if (factor) zoomBy(factor);
    else if (direction && viewport.zoom > 1) look(direction);
    else if (direction && DIRECTIONS[direction].x) step(-DIRECTIONS[direction].x);
    else return false;
    return true;
  }

  const wheelPan = useEffectEvent(pan);
  const wheelZoom = useEffectEvent(zoomBy);
  useEffect(() => {
    if (stageView)
      return watchWheel(stageView, {
        pan: (by) => wheelPan(by),
        scale: (factor, at) => wheelZoom(factor, at),
      });
  }, [stageView]);

  const onStage = ({ x, y }: Point, origin: Point): Point => ({ x: x - origin.x, y: y - origin.y });
  const stageProps: ViewProps = {
    onLayout: ({
      nativeEvent: {
        layout: { width, height },
      },
    }) => setStage({ width: width || 1, height: height || 1 }),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      const first = gripOf(event);
      touch.current = {
        origin: { x: pageX - locationX, y: pageY - locationY },
        first,
        last: first,
        pinched: false,
      };
    },
    onResponderMove(event) {
      if (!touch.current) return;
      const [{ last, origin }, grip] = [touch.current, gripOf(event)];
      touch.current.last = grip;
      touch.current.pinched ||= grip.fingers > 1;
      // The middle jumps when a finger comes or goes.
      if (grip.fingers !== last.fingers) return;
      pan(onStage(grip, last));
      if (grip.spread > 0 && last.spread > 0) zoomBy(grip.spread / last.spread, onStage(grip, origin));
    },
    onResponderRelease({ nativeEvent: { timestamp } }) {
      if (!touch.current || touch.current.pinched) return;
      const { first, last, origin } = touch.current;
      const { x, y } = onStage(last, first);
      const isTap = Math.hypot(x, y) < TAP_SLOP;
      const isSecond = isTap && timestamp - lastTapAt.current < DOUBLE_TAP.ms;
      lastTapAt.current = isTap && !isSecond ? timestamp : -Infinity;
      if (isSecond) zoomBy(viewport.zoom > 1 ? 1 / MAX_ZOOM : DOUBLE_TAP.zoom, onStage(last, origin));
      else if (viewport.zoom === 1 && Math.abs(x) > Math.max(SWIPE, Math.abs(y))) step(-Math.sign(x));
    },
  };

  return {
    zoom: viewport.zoom,
    frame: photoFrame(viewport, layout),
    zoomBy,
    look,
    stageProps,
    keys: keyProps(onKey),
  };
}
