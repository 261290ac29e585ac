import { type ComponentType, createElement, type ReactNode, useEffect, useState } from 'react';
import { Loading } from '@/components/design-system';

type Parts = typeof import('./parts');

let loadedParts: Parts | undefined;

/** All of the camera is behind this one import, since what two lazy modules share is loaded with Home. */
function whenNeeded<Props extends object>(
  choose: (parts: Parts) => ComponentType<Props>,
  { meanwhile = <Loading />, dispensable }: { meanwhile?: ReactNode; dispensable?: boolean } = {},
): ComponentType<Props> {
  // Not Suspense, which would hold its placeholder for 300 ms however soon the code arrives.
  return function Lazily(props) {
    const [parts, setParts] = useState(loadedParts);
    useEffect(() => {
      import('./parts').then(
        (arrived) => setParts((loadedParts ??= arrived)),
        (error: unknown) =>
          dispensable ||
          setParts(() => {
            throw error;
          }),
      );
    }, []);
    return parts ? createElement(choose(parts), props) : meanwhile;
  };
}

export const CameraScreen = whenNeeded((parts) => parts.CameraScreen);
export const VaultScreen = whenNeeded((parts) => parts.VaultScreen);
export const EditorScreen = whenNeeded((parts) => parts.EditorScreen);
export const HideFaces = whenNeeded((parts) => parts.HideFaces, { meanwhile: null });
/** For the photo viewer, whose buttons and keys work without it. */
export const ZoomSurface = whenNeeded((parts) => parts.ZoomSurface, { meanwhile: null, dispensable: true });
