import { resolveObjectURL } from 'node:buffer';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { saveFile as onAndroid } from './saveFile.android';
import { saveFile as onIphones } from './saveFile.ts';
import { saveFile as inBrowsers } from './saveFile.web';
import { newPhoneDisk } from './testing/fileSystem';
import './testing/page';

vi.mock('expo-file-system', () => import('./testing/fileSystem'));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));

const NAME = 'Rota 100% #1.pdf';
const cancelledPicker = Directory.pickDirectoryAsync;
const folderPicker = vi.spyOn(Directory, 'pickDirectoryAsync');

let disk: ReturnType<typeof newPhoneDisk>;
let cancels: boolean;
let downloads: HTMLAnchorElement[];
beforeEach(() => {
  [disk, cancels, downloads] = [newPhoneDisk(), false, []];
  vi.useFakeTimers({ toFake: ['setTimeout'], shouldAdvanceTime: true, advanceTimeDelta: 1 });
});
afterEach(() => {
  vi.runAllTimers();
  vi.useRealTimers();
  expect(disk.files().filter((path) => !path.startsWith('documents/'))).toEqual([]);
  expect(downloads.filter(({ href }) => resolveObjectURL(href))).toEqual([]);
  disk.erase();
});

// The share sheet reads the file while it is open, and never tells whether the person cancelled.
vi.mocked(shareAsync).mockImplementation(async (uri) => {
  const file = new File(uri);
  if (!cancels) await file.copy(new File(Paths.document, file.name));
});
folderPicker.mockImplementation(async () => (cancels ? cancelledPicker() : Paths.document));
window.HTMLAnchorElement.prototype.click = function () {
  downloads.push(this);
};

const onDisk = async () => Paths.document.list().map((file) => [file.name, (file as File).textSync()]);
/** As in Safari, the address is read only after the call has returned. */
const downloaded = async () =>
  cancels
    ? []
    : Promise.all(
        downloads.map(async ({ download, href }) => [download, await resolveObjectURL(href)!.text()]),
      );

async function* chunks(failure?: Error) {
  yield Buffer.from('Ro');
  yield Buffer.from('ta');
  if (failure) throw failure;
}

describe.each([
  ['an iPhone', onIphones, onDisk, false],
  ['an Android phone', onAndroid, onDisk, true],
  ['a browser', inBrowsers, downloaded, false],
])('%s keeps no plain copy, and', (_, save, saved, appSaysSaved) => {
  test('hands over the whole file under its name', async () => {
    expect(await save(NAME, chunks())).toBe(appSaysSaved);
    expect(await saved()).toEqual([[NAME, 'Rota']]);
  });

  test('neither fails nor claims to have saved when the person cancels', async () => {
    cancels = true;
    expect(await save(NAME, chunks())).toBe(false);
    expect(await saved()).toEqual([]);
  });

  test('hands over no part of a damaged file', async () => {
    await expect(save(NAME, chunks(new Error('Damaged')))).rejects.toThrow('Damaged');
    expect(await saved()).toEqual([]);
  });
});

test.each([
  ['share sheet', onIphones, vi.mocked(shareAsync)],
  ['folder picker', onAndroid, folderPicker],
])('a phone’s %s that fails is reported', async (_, save, system) => {
  system.mockRejectedValueOnce(new Error('Busy'));
  await expect(save(NAME, chunks())).rejects.toThrow('Busy');
});
