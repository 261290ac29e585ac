import { File, Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { vi } from 'vitest';
import { fire } from './page';

// One device with a back and a front camera, as expo-camera and a browser each present it.

export const hardware = { allowed: true, present: true, failing: false, lit: false, running: [] as string[] };

function start(facing: string) {
  hardware.running.push(facing);
  return () => void hardware.running.splice(hardware.running.indexOf(facing), 1);
}

function expose(lit: boolean) {
  if (hardware.failing) throw new Error('No picture');
  return `${hardware.running}, ${lit ? 'lit' : 'unlit'}`;
}

/** Writes each picture to a plain file in the cache. */
function CameraView({ ref, facing, flash, onCameraReady, onMountError }) {
  const report = useEffectEvent(() => (hardware.present ? onCameraReady() : onMountError({ message: '' })));
  useEffect(() => {
    queueMicrotask(report);
    return hardware.present ? start(facing) : undefined;
  }, [facing]);
  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const file = new File(Paths.cache, 'picture.jpg');
      file.write(expose(flash !== 'off'));
      return { uri: file.uri };
    },
  }));
  return null;
}

export const expoCamera = {
  CameraView,
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: hardware.allowed }) },
};

const mediaDevices = {
  enumerateDevices: async () =>
    (hardware.present ? ['environment', 'user'] : []).map((mode) => ({
      kind: 'videoinput',
      deviceId: mode,
      getCapabilities: () => ({ facingMode: [mode] }),
    })),

  async getUserMedia({ video: { facingMode } }) {
    if (!hardware.allowed) throw new DOMException('', 'NotAllowedError');
    if (!hardware.present) throw new DOMException('', 'NotFoundError');
    const track = {
      stop: start(facingMode === 'user' ? 'front' : 'back'),
      getSettings: () => ({ facingMode, deviceId: facingMode, torch: false }),
      applyConstraints: async ({ advanced: [{ torch }] }) => void (hardware.lit = torch),
    };
    return { getVideoTracks: () => [track] };
  },
};

Object.assign(navigator, { mediaDevices });
vi.stubGlobal('MediaStream', class {});
vi.stubGlobal(
  'OffscreenCanvas',
  class {
    frame = '';
    getContext = () => ({ drawImage: () => (this.frame = expose(hardware.lit)) });
    convertToBlob = async () => new Blob([this.frame]);
  },
);

/** A browser's first frame comes some time after its stream. */
export function showFirstFrame() {
  const video = document.querySelector('video');
  if (video?.srcObject) fire(video, 'loadeddata');
}
