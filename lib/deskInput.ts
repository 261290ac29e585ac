import type { HostInstance } from 'react-native';
import type { Point } from '@/services/images/geometry';

/** `command` is Ctrl, or ⌘ on a Mac. */
export type KeyPress = { key: string; shift: boolean; command: boolean; repeat: boolean };

export type WheelActions = { pan(by: Point): void; scale(factor: number, at: Point): void };

/** Props that pass a view's keys to `handle`, which returns whether it used the key. Phones have actions instead. */
export function keyProps(_handle: (press: KeyPress) => boolean): object {
  return {};
}

/** Follows the mouse wheel and the trackpad over a view, until the result is called. */
export function watchWheel(_view: HostInstance, _actions: WheelActions): () => void {
  return () => {};
}
