import { act, createElement, createRef } from 'react';
import { createRoot, type Root } from 'react-dom/client';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { type Shutter, Viewfinder as OnPhones } from './camera.tsx';
import { Viewfinder as InBrowsers } from './camera.web';
import { hardware, showFirstFrame } from './testing/cameraSystems';
import { newPhoneDisk } from './testing/fileSystem';
import { addToPage } from './testing/page';

vi.mock('expo-file-system', () => import('./testing/fileSystem'));
vi.mock('expo-camera', async () => (await import('./testing/cameraSystems')).expoCamera);
vi.mock('react-native', () => ({ StyleSheet: {}, AppState: { addEventListener: () => ({ remove() {} }) } }));

const [onReady, onFault, ref] = [vi.fn(), vi.fn(), createRef<Shutter>()];
const take = async () => String(Buffer.from(await ref.current!.take()));

let disk: ReturnType<typeof newPhoneDisk>;
let root: Root;
beforeEach(() => {
  vi.clearAllMocks();
  Object.assign(hardware, { allowed: true, present: true, failing: false, lit: false });
  [disk, root] = [newPhoneDisk(), createRoot(addToPage('div'))];
});
afterEach(async () => {
  await act(async () => root.unmount());
  expect([hardware.running, disk.files()]).toEqual([[], []]);
  disk.erase();
});

describe.each([
  ['a phone', OnPhones],
  ['a browser', InBrowsers],
])('%s leaves no file and no camera running, when it', (_, Viewfinder) => {
  const render = (props = {}) =>
    root.render(createElement(Viewfinder, { flips: 0, flash: false, onReady, onFault, ref, ...props }));
  async function show(props = {}) {
    await act(async () => render(props));
    showFirstFrame();
  }

  test('starts at the back, and flips to the front and back again', async () => {
    for (const [flips, facing] of ['back', 'front', 'back'].entries()) {
      await show({ flips });
      expect(onReady).toHaveBeenLastCalledWith({ facing, canFlip: true, hasFlash: true });
      expect(await take()).toBe(`${facing}, unlit`);
    }
    expect(onFault).not.toHaveBeenCalled();
  });

  test('lights the picture only while the flash is on', async () => {
    await show({ flash: true });
    expect(await take()).toBe('back, lit');
    await show({ flash: false });
    expect(await take()).toBe('back, unlit');
  });

  test.each([
    ['denied', { allowed: false }],
    ['missing', { present: false }],
  ])('reports that the camera is %s', async (fault, state) => {
    Object.assign(hardware, state);
    await show();
    expect([onFault.mock.calls, onReady.mock.calls]).toEqual([[[fault]], []]);
  });

  test('fails to take one picture, and takes the next', async () => {
    await show();
    hardware.failing = true;
    await expect(take()).rejects.toThrow('No picture');
    hardware.failing = false;
    expect(await take()).toBe('back, unlit');
  });

  test('is closed before the camera has started', async () => {
    act(() => render());
    act(() => root.render(null));
    await act(async () => {});
    expect([onFault.mock.calls, onReady.mock.calls]).toEqual([[], []]);
  });
});
