import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { shareAsync } from 'expo-sharing';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Share } from '@/services/files/pickedFile';
import { pickDocuments } from './pickers';
import { sweepPlainFiles } from './plainFiles';
import { saveFile } from './saveFile.ts';
import { saveFile as saveOnAndroid } from './saveFile.android';
import { watchShares } from './sharedIn';
import { newPhoneDisk } from './testing/fileSystem';

// A phone's pickers, share sheet and share extension all work on plain files. None may stay.

vi.mock('expo-file-system', () => import('./testing/fileSystem'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-image-picker', () => ({}));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-linking', () => ({ getLinkingURL: vi.fn(), addEventListener: vi.fn() }));
vi.mock('expo-share-intent', () => ({
  getShareExtensionKey: () => 'key',
  ShareIntentModule: {
    addListener: vi.fn(),
    getShareIntent: vi.fn(),
    hasShareIntent: vi.fn(),
    clearShareIntent: vi.fn(),
  },
}));

const native = vi.mocked(ShareIntentModule!);
let disk: ReturnType<typeof newPhoneDisk>;
beforeEach(() => {
  vi.resetAllMocks();
  disk = newPhoneDisk();
});
afterEach(() => disk.erase());

const contentOf = async (file) => String(Buffer.from(await file.read(0, file.size)));

async function* chunks(failure?: Error) {
  yield Buffer.from('Ro');
  yield Buffer.from('ta');
  if (failure) throw failure;
}

function shared(value: unknown) {
  native.getShareIntent.mockImplementation(() =>
    (native.addListener.mock.calls.find(([name]) => name === 'onChange')![1] as any)({ value }),
  );
  return new Promise<Share>((resolve, reject) => watchShares(resolve, reject));
}

test('a picked document is read from its copy, which then goes', async () => {
  const assets = [{ uri: disk.put('cache/DocumentPicker/1.pdf'), name: 'Rota.pdf' }];
  disk.put('tmp/app-Inbox/Rota.pdf');
  vi.mocked(getDocumentAsync).mockResolvedValue({ assets } as any);
  const [file] = await pickDocuments();
  expect([file.name, await contentOf(file)]).toEqual(['Rota.pdf', 'cache/DocumentPicker/1.pdf']);
  file.discard();
  expect(disk.files()).toEqual([]);
});

test('a saved file exists only while the share sheet is open, and a damaged one never reaches it', async () => {
  vi.mocked(shareAsync).mockImplementation(async () =>
    expect(disk.files()).toEqual([expect.stringMatching(/Rota 1\.pdf$/)]),
  );
  await saveFile('Rota 1.pdf', chunks());
  await expect(saveFile('Rota 1.pdf', chunks(new Error('Damaged')))).rejects.toThrow('Damaged');
  expect(shareAsync).toHaveBeenCalledOnce();
  expect(disk.files()).toEqual([]);
});

test('Android saves into the chosen folder alone, and leaves no half of a damaged file', async () => {
  expect(await saveOnAndroid('Cancelled.pdf', chunks())).toBe(false);
  vi.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  await expect(saveOnAndroid('Damaged.pdf', chunks(new Error('Damaged')))).rejects.toThrow('Damaged');
  expect(await saveOnAndroid('Rota.pdf', chunks())).toBe(true);
  expect(disk.files()).toEqual(['documents/Rota.pdf']);
  expect(new File(Paths.document, 'Rota.pdf').textSync()).toBe('Rota');
});

test('a share that starts an iPhone app survives the sweep at launch, and leaves nothing', async () => {
  const files = [{ path: disk.put('group/1.jpg'), fileName: 'Trip.jpg', mimeType: 'image/jpeg' }];
  disk.put('group/left-by-an-earlier-share.jpg');
  vi.mocked(getLinkingURL).mockReturnValue('school-staff-messaging://dataUrl=key#media');
  sweepPlainFiles();
  const share = await shared(JSON.stringify({ files, type: 'media' }));
  expect([share.files[0].name, await contentOf(share.files[0])]).toEqual(['Trip.jpg', 'group/1.jpg']);

  // The app is killed, and starts again.
  sweepPlainFiles();
  expect(disk.files()).toEqual([]);
});

test('on Android the library’s copy goes, the person’s original stays, and one bad file stops no other', async () => {
  native.hasShareIntent.mockReturnValue(true);
  const pathOf = (uri: string) => uri.slice('file://'.length);
  const original = disk.put('storage/Rota.pdf');
  const { files } = await shared({
    files: [
      { contentUri: original, filePath: pathOf(original), fileName: 'Rota.pdf' },
      {
        contentUri: disk.put('other-app/2'),
        filePath: pathOf(disk.put('cache/100% #2.pdf')),
        fileName: '100% #2.pdf',
      },
      { contentUri: `${original}.gone`, filePath: null, fileName: 'Gone.pdf' },
      ['type', 'file'],
    ],
  });
  expect(await Promise.all(files.map((file) => contentOf(file).catch(() => 'unreadable')))).toEqual([
    'storage/Rota.pdf',
    'other-app/2',
    'unreadable',
  ]);
  for (const file of files) file.discard();
  expect(disk.files()).toEqual(['other-app/2', 'storage/Rota.pdf']);
});

test('a shared link is a text', async () => {
  vi.mocked(getLinkingURL).mockReturnValue('school-staff-messaging://dataUrl=key#weburl');
  const share = await shared(JSON.stringify({ weburls: [{ url: 'https://example.org/trip', meta: '' }] }));
  expect(share).toEqual({ files: [], text: 'https://example.org/trip' });
});

test('a share that Android’s library loses is reported', async () => {
  native.hasShareIntent.mockReturnValue(true);
  await expect(shared({ text: null, type: 'text' })).rejects.toThrow('Nothing');
  native.getShareIntent.mockRejectedValue(new Error('No such file'));
  await expect(new Promise((resolve, reject) => watchShares(resolve, reject))).rejects.toThrow(
    'No such file',
  );
});
