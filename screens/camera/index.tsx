import { type ComponentType, lazy, type ReactNode, Suspense } from 'react';
import { Loading } from '@/components/design-system';

type Parts = typeof import('./parts');

/** All of the camera is behind this one import, since what two lazy modules share is loaded with Home. */
function whenNeeded<Props extends object>(
  choose: (parts: Parts) => ComponentType<Props>,
  meanwhile: ReactNode = <Loading />,
): ComponentType<Props> {
  const Part = lazy(async () => ({ default: choose(await import('./parts')) }));
  return function Lazily(props) {
    return (
      <Suspense fallback={meanwhile}>
        <Part {...props} />
      </Suspense>
    );
  };
}

export const CameraScreen = whenNeeded((parts) => parts.CameraScreen);
export const VaultScreen = whenNeeded((parts) => parts.VaultScreen);
export const EditorScreen = whenNeeded((parts) => parts.EditorScreen);
export const HideFaces = whenNeeded((parts) => parts.HideFaces, null);
