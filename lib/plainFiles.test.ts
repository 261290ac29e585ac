import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { sweepPlainFiles, takePlainFile } from './plainFiles';
import { newPhoneDisk } from './testing/fileSystem';

vi.mock('expo-file-system', () => import('./testing/fileSystem'));

let disk: ReturnType<typeof newPhoneDisk>;
beforeEach(() => void (disk = newPhoneDisk()));
afterEach(() => disk.erase());

test("taking a file removes the app's own copy, and never a person's original", async () => {
  for (const path of ['cache/Camera/a.jpg', 'DCIM/b.jpg', 'cache-other/c.jpg', 'cache/../DCIM/d.jpg']) {
    expect(String(await takePlainFile(disk.put(path)))).toBe(path);
  }
  expect(disk.files()).toEqual(['DCIM/b.jpg', 'DCIM/d.jpg', 'cache-other/c.jpg']);
});

test('the sweep empties the folders of the camera, the pickers and the recorder, and no other', () => {
  ['Camera/a.jpg', 'ImagePicker/b.heic', 'DocumentPicker/c/d.pdf', 'Audio/e.m4a', 'font.ttf'].forEach(
    (path) => disk.put(`cache/${path}`),
  );
  sweepPlainFiles();
  expect(disk.files()).toEqual(['cache/font.ttf']);
});
