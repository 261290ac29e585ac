import { getDocumentAsync } from 'expo-document-picker';
import { File as PhoneFile } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import * as onPhones from './pickers.ts';
import * as inBrowsers from './pickers.web';
import { newPhoneDisk } from './testing/fileSystem';
import { fire } from './testing/page';
import { contentOf } from './testing/pickedFiles';

vi.mock('expo-file-system', () => import('./testing/fileSystem'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-image-picker', () => ({ launchImageLibraryAsync: vi.fn() }));

type Original = { name: string; type?: string; content: string };
const TRIP = { name: 'Trip 100% #1.jpg', type: 'image/jpeg', content: 'The whole class' };
const UNTYPED = { name: 'Übung.heic', content: '' };

let disk: ReturnType<typeof newPhoneDisk>;
/** What the person picks. Nothing means that they cancel. */
let chosen: Original[];
beforeEach(() => void (disk = newPhoneDisk()));
afterEach(() => {
  expect([disk.files(), document.querySelector('input')]).toEqual([[], null]);
  disk.erase();
});

/** Both libraries answer with copies in the cache, under names of their own. */
function copiesIn(folder: string, nameField: string, several?: boolean): any {
  const assets = chosen.slice(0, several ? undefined : 1).map(({ name, type, content }, index) => {
    const uri = disk.put(`cache/${folder}/${index}`);
    new PhoneFile(uri).write(content);
    return { uri, [nameField]: name, mimeType: type };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

vi.mocked(launchImageLibraryAsync).mockImplementation(async (options) =>
  copiesIn('ImagePicker', 'fileName', options?.allowsMultipleSelection),
);
vi.mocked(getDocumentAsync).mockImplementation(async (options) => {
  for (const { name } of chosen) disk.put(`tmp/app-Inbox/${name}`);
  return copiesIn('DocumentPicker', 'name', options?.multiple);
});

// As in Safari, only an input that is in the page gets an answer.
document.addEventListener('click', ({ target }) => {
  const input = target as HTMLInputElement;
  const files = chosen.map(({ name, type, content }) => new File([content], name, { type }));
  Object.defineProperty(input, 'files', { value: input.multiple ? files : files.slice(0, 1) });
  fire(input, files.length > 0 ? 'change' : 'cancel');
});

describe.each([
  ['a phone’s photo picker', onPhones.pickPhotos],
  ['a phone’s document picker', onPhones.pickDocuments],
  ['a browser’s photo picker', inBrowsers.pickPhotos],
  ['a browser’s document picker', inBrowsers.pickDocuments],
])('%s leaves nothing behind, and', (_, pick) => {
  test('gives the files in order, with their own names, types and sizes', async () => {
    chosen = [TRIP, UNTYPED];
    const files = await pick();
    expect(files).toMatchObject([
      { name: TRIP.name, mimeType: 'image/jpeg', size: 15 },
      { name: UNTYPED.name, mimeType: '', size: 0 },
    ]);
    for (const file of files) file.discard();
  });

  test('gives a file that is read in pieces up to its end, and can be discarded twice', async () => {
    chosen = [TRIP];
    const [file] = await pick();
    const pieces = await Promise.all([0, 10, 20].map((offset) => contentOf(file, offset, 10)));
    expect(pieces).toEqual(['The whole ', 'class', '']);
    file.discard();
    file.discard();
  });

  test('gives none when it is cancelled', async () => {
    chosen = [];
    expect(await pick()).toEqual([]);
  });
});
