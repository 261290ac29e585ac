import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { vi } from 'vitest';
import { CodedError, never, onAndroid, requireNativeModule } from './expoNative';
import { Directory, File, Paths } from './fileSystem';
import { fire } from './page';

// One device with a back and a front camera, as expo-camera's native halves and a browser each present it.

type Facing = 'back' | 'front';

const working = () => ({
  allowed: true,
  /** Cameras that cannot be opened, as when another app holds them. */
  busy: [] as Facing[],
  failing: false,
  lit: false,
  running: null as Facing | null,
  /** Starting and exposing wait for this. */
  pace: Promise.resolve(),
});
export const hardware = working();
export const resetHardware = () => void Object.assign(hardware, working());

/** Holds the camera up until the result is called. */
export function slowDown() {
  let resume!: () => void;
  hardware.pace = new Promise((resolve) => (resume = resolve));
  return resume;
}

function expose(lit: boolean) {
  if (hardware.failing || !hardware.running) throw new Error('No picture');
  return `${hardware.running}, ${lit ? 'lit' : 'unlit'}`;
}

class NativeCamera {
  closed = false;
  private ready = false;
  private configured = false;
  private taking = false;

  async open(facing: Facing, { onCameraReady, onMountError }) {
    // Android's views share one camera, and a new view can open it before an old one has closed.
    if (!onAndroid()) await hardware.pace;
    const opens = hardware.allowed && !hardware.busy.includes(facing);
    if (!this.closed) hardware.running = opens ? facing : null;
    await hardware.pace;
    if (this.closed) return;
    this.configured = true;
    if (!opens) onMountError({ nativeEvent: { message: 'Camera could not be started' } });
    // iOS says so once for each view, whether or not the camera started. Android does whenever one opens.
    if (onAndroid() ? opens : !this.ready) onCameraReady();
    this.ready = true;
  }

  close() {
    this.closed = true;
    const stop = () => void (hardware.running = null);
    if (onAndroid()) queueMicrotask(stop);
    else stop();
  }

  async takePicture(flashMode: string) {
    if (!this.configured && onAndroid()) return never();
    if (!this.configured) throw new CodedError('ERR_CAMERA_OUTPUT_NOT_READY');
    if (this.taking && !onAndroid()) throw new CodedError('ERR_CAMERA_NOT_READY');
    // Android's front camera has no lamp, and lights a picture only with the screen.
    const lamp = flashMode === 'on' && !(onAndroid() && hardware.running === 'front');
    const picture = expose(lamp || flashMode === 'screen');
    this.taking = true;
    await hardware.pace;
    this.taking = false;
    // Android saves in the view's own scope, which closing cancels. iOS may still deliver.
    if (this.closed && onAndroid()) return never();

    const folder = new Directory(Paths.cache, 'Camera');
    folder.create({ idempotent: true });
    const file = new File(folder, `${randomUUID()}.jpg`);
    file.write(picture);
    return { uri: file.uri };
  }
}

function View({ ref, facing, flashMode, ...events }) {
  const [camera] = useState(() => new NativeCamera());
  const open = useEffectEvent(() => camera.open(facing, events as any));
  useEffect(() => void open(), [facing]);
  useEffect(() => () => camera.close(), [camera]);
  useImperativeHandle(ref, () => ({ takePicture: () => camera.takePicture(flashMode) }));
  return null;
}

const permission = async () => ({ granted: hardware.allowed });
Object.assign(requireNativeModule('ExpoCamera'), {
  View,
  requestCameraPermissionsAsync: permission,
  getCameraPermissionsAsync: permission,
});

const mediaDevices = {
  enumerateDevices: async () =>
    ['environment', 'user'].map((mode) => ({
      kind: 'videoinput',
      deviceId: mode,
      getCapabilities: () => ({ facingMode: [mode] }),
    })),

  async getUserMedia({ video: { facingMode } }) {
    await hardware.pace;
    const facing = facingMode === 'user' ? 'front' : 'back';
    if (!hardware.allowed) throw new DOMException('', 'NotAllowedError');
    // A phone runs one camera at a time.
    if (hardware.busy.includes(facing) || hardware.running) throw new DOMException('', 'NotReadableError');
    hardware.running = facing;
    const track = {
      stop: () => void (hardware.running = null),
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
    convertToBlob = () => hardware.pace.then(() => new Blob([this.frame]));
  },
);

/** A browser's first frame comes some time after its stream. */
const shown = new WeakSet<object>();
export function showFirstFrame() {
  const video = document.querySelector('video');
  if (!video?.srcObject || shown.has(video.srcObject)) return;
  shown.add(video.srcObject);
  fire(video, 'loadeddata');
}
