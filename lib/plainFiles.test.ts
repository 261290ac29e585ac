import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Paths } from 'expo-file-system';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { sweepPlainFiles, takePlainFile } from './plainFiles';

// expo-file-system's few calls, over a real folder.
vi.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name = '') {
      this.path = join(fileURLToPath(parent.uri ?? parent), name);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    bytes = () => fs.promises.readFile(this.path);
    delete = () => fs.rmSync(this.path, { recursive: true });
    list = () => fs.readdirSync(this.path).map((name) => new Entry(pathToFileURL(this.path).href, name));
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});

let root;

function put(path) {
  fs.mkdirSync(dirname(join(root, path)), { recursive: true });
  fs.writeFileSync(join(root, path), path);
  return `${pathToFileURL(root)}/${path}`;
}
const left = () =>
  fs
    .readdirSync(root, { recursive: true })
    .filter((path) => path.includes('.'))
    .sort();

beforeEach(() => {
  root = fs.mkdtempSync(join(tmpdir(), 'plain-'));
  Paths.cache = { uri: `${pathToFileURL(root)}/cache/` };
});
afterEach(() => fs.rmSync(root, { recursive: true }));

test("taking a file removes the app's own copy, and never a person's original", async () => {
  for (const path of ['cache/Camera/a.jpg', 'DCIM/b.jpg', 'cache-other/c.jpg', 'cache/../DCIM/d.jpg']) {
    expect(String(await takePlainFile(put(path)))).toBe(path);
  }
  expect(left()).toEqual(['DCIM/b.jpg', 'DCIM/d.jpg', 'cache-other/c.jpg']);
});

test('the sweep empties the folders of the camera, the pickers and the recorder, and no other', () => {
  ['Camera/a.jpg', 'ImagePicker/b.heic', 'DocumentPicker/c/d.pdf', 'Audio/e.m4a', 'font.ttf'].forEach(
    (path) => put(`cache/${path}`),
  );
  sweepPlainFiles();
  expect(left()).toEqual(['cache/font.ttf']);
});
