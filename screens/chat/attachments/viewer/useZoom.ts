import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { keyProps, type KeyPress } from '@/lib/deskInput';
import type { Rect, Size } from '@/services/images/geometry';
import { MAX_ZOOM } from '@/services/redaction/viewport';
import { Zoom } from '../../../camera/stage/zoom';
import { Browsing } from './browsing';

const DIRECTIONS = {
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

export type Zooming = {
  zoom: number;
  /** Where the photo lies on the stage. */
  frame: Rect;
  zoomBy(factor: number): void;
  look(direction: Direction): void;
  /** For the `ZoomSurface`. */
  surface: { zoom: Zoom; pointer: Browsing };
  /** For a view around everything that can have the focus. */
  keys: object;
};

/** What gestures, buttons and keys do to a photo. Each new `fileKey` starts fitted. */
export function useZoom(
  stage: Size,
  { fileKey, width, height }: Size & { fileKey: string },
  step: (by: number) => void,
): Zooming {
  const [zoom] = useState(() => new Zoom({ width, height }));
  const [pointer] = useState(() => new Browsing(zoom));
  const { viewport, frame } = useStore(zoom.sight);
  useLayoutEffect(() => zoom.turnTo({ width, height }), [zoom, fileKey, width, height]);
  useLayoutEffect(() => zoom.resize(stage), [zoom, stage]);
  useEffect(() => pointer.swipes.add(step), [pointer, step]);

  const zoomBy = (factor: number): void => zoom.zoomTo(zoom.level * factor);
  const look = (direction: Direction): void =>
    zoom.pan({
      x: (DIRECTIONS[direction].x * stage.width) / 3,
      y: (DIRECTIONS[direction].y * stage.height) / 3,
    });

  function onKey({ key, command }: KeyPress): boolean {
    const [direction, factor] = command ? [] : [ARROW_KEYS[key], ZOOM_KEYS[key]];
    if (factor) zoomBy(factor);
    else if (direction && viewport.zoom > 1) look(direction);
    else if (direction && DIRECTIONS[direction].x) step(-DIRECTIONS[direction].x);
    else return false;
    return true;
  }

  return { zoom: viewport.zoom, frame, zoomBy, look, surface: { zoom, pointer }, keys: keyProps(onKey) };
}
