import { Camera, type CameraType, CameraView } from 'expo-camera';
import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import { takePlainFile } from './plainFiles';

/** A webcam faces no known way, and has a number instead. */
export type Lens = { facing: CameraType | number; canFlip: boolean; hasFlash: boolean };
export type CameraFault = 'denied' | 'missing';

export type Shutter = {
  /** The picture at full resolution. No file is left of it. */
  take(): Promise<Uint8Array>;
};

export type ViewfinderProps = {
  /** How often the person has flipped. It starts with the back camera. */
  flips: number;
  flash: boolean;
  onReady(lens: Lens): void;
  onFault(fault: CameraFault): void;
  ref: Ref<Shutter>;
};

function usePermission(onDenied: () => void): boolean {
  const [granted, setGranted] = useState(false);
  const denied = useEffectEvent(onDenied);
  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then((answer) =>
      answer.granted ? setGranted(true) : denied(),
    );
    // The person may be back from the settings. Asking again here would loop, as the question pauses the app.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        void Camera.getCameraPermissionsAsync().then((answer) => setGranted(answer.granted));
    });
    return () => returning.remove();
  }, []);
  return granted;
}

/** Fills its parent. The camera runs for as long as this is mounted. */
export function Viewfinder({ flips, flash, onReady, onFault, ref }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);
  const granted = usePermission(() => onFault('denied'));
  const facing = flips % 2 === 0 ? 'back' : 'front';

  useImperativeHandle(ref, () => ({
    async take() {
      const picture = await view.current?.takePictureAsync({ quality: 1 });
      if (!picture) throw new Error('The camera is not running');
      return takePlainFile(picture.uri);
    },
  }));

  if (!granted) return null;
  return (
    <CameraView
      key={facing}
      ref={view}
      facing={facing}
      flash={flash ? (facing === 'back' ? 'on' : 'screen') : 'off'}
      // Android then shows the whole picture, so that nobody is in it unseen.
      ratio="4:3"
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady({ facing, canFlip: true, hasFlash: true })}
      onMountError={() => onFault('missing')}
      style={StyleSheet.absoluteFill}
    />
  );
}
