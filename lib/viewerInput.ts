import type { HostInstance } from 'react-native';
import type { Point } from '@/services/images/geometry';

export type ViewerInput = {
  /** True if the key did something. */
  onKey(key: string): boolean;
  /** `at` is a point of the stage. */
  onWheel(zoomFactor: number, at: Point): void;
};

/** Keys and the mouse wheel, until the result is called. Phones have gestures and buttons. */
export function watchViewerInput(_stage: HostInstance, _input: ViewerInput): () => void {
  return () => {};
}
