import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { Point } from '@/services/images/geometry';
import type { Zoom } from './zoom';

const SLOP = 6;
/** A slow, unsteady tap is still a tap. */
const LONGEST_TAP_MS = 2000;

export type Drag = { move(to: Point): void; end(completed: boolean): void };

/** What one finger, or the mouse, does. Points are on the stage. */
export type Pointer = { tap(at: Point): void; dragFrom(start: Point): Drag };

/** Two fingers always zoom and pan. */
export function stageGestures(zoom: Zoom, pointer: Pointer): ComposedGesture {
  let start: Point = { x: 0, y: 0 };
  let drag: Drag | undefined;
  let twoFingers = false;

  function endDrag(completed: boolean): void {
    drag?.end(completed);
    drag = undefined;
  }
  function addSecondFinger(): void {
    twoFingers = true;
    endDrag(false);
  }

  const oneFinger = Gesture.Pan()
    .withTestId('drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(SLOP)
    // The gesture's own translation leaves out the way that it took to be recognised.
    .onBegin(({ x, y }) => {
      start = { x, y };
      twoFingers = false;
    })
    .onStart(({ x, y }) => {
      drag = twoFingers ? undefined : pointer.dragFrom(start);
      drag?.move({ x, y });
    })
    .onUpdate(({ x, y }) => drag?.move({ x, y }))
    .onEnd((_, completed) => endDrag(completed));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd(({ x, y }, completed) => {
      if (completed && !twoFingers) pointer.tap({ x, y });
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(addSecondFinger)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.zoomTo(zoom.level * scaleChange, { x: focalX, y: focalY }),
    );

  const slide = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onStart(addSecondFinger)
    .onChange(({ changeX, changeY }) => zoom.pan({ x: changeX, y: changeY }));

  return Gesture.Simultaneous(pinch, slide, Gesture.Race(oneFinger, tap));
}
