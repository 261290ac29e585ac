import { randomUUID } from 'node:crypto';
import { truncateSync } from 'node:fs';
import { extname } from 'node:path';
import { CodedError, never, onAndroid, requireNativeModule } from './expoNative';
import { Directory, File as PhoneFile, type newPhoneDisk, Paths } from './fileSystem';
import { fire } from './page';

// One person choosing files, as the native halves of expo-image-picker and expo-document-picker and a browser's
// file input each present it.

export type Original = {
  name: string;
  type?: string;
  content: string;
  /** It is padded to this size. */
  size?: number;
  /** Listed, but its bytes cannot be had, as in the cloud while offline. */
  unreadable?: boolean;
};

export const person = {
  /** Nothing means that they cancel. */
  chooses: [] as Original[],
  disk: undefined as unknown as ReturnType<typeof newPhoneDisk>,
  /** Bytes that a library copied while the screen stood still. */
  copiedOnMainThread: 0,
};

const CANCELLED = { canceled: true, assets: null };
const timeToChoose = () => new Promise((resume) => setImmediate(resume));
const sizeOf = ({ size, content }: Original) => size ?? content.length;

function place(folder: string, original: Original) {
  const file = new PhoneFile(person.disk.put(`${folder}/${original.name}`, original.content));
  truncateSync(file.path, sizeOf(original));
  if (original.unreadable) file.delete();
  return file;
}

async function copyIntoCache(name: string, source: PhoneFile) {
  const folder = new Directory(Paths.cache, name);
  folder.create({ idempotent: true });
  const copy = new PhoneFile(folder, randomUUID() + extname(source.name));
  await source.copy(copy);
  return copy;
}

/** Both libraries go through the files in order, and give up at the first that fails, leaving the earlier copies. */
async function answer(chosen: Original[], describe: (original: Original) => Promise<object>) {
  const assets = [];
  for (const original of chosen) assets.push(await describe(original));
  return assets.length > 0 ? { canceled: false, assets } : CANCELLED;
}

let photoPickers = 0;
requireNativeModule('ExponentImagePicker').launchImageLibraryAsync = async (options) => {
  if (photoPickers > 0 && onAndroid()) return CANCELLED;
  const second = ++photoPickers > 1;
  await timeToChoose();
  // On iOS a second call replaces the first one's delegate, and is not shown itself.
  const overtaken = photoPickers > 1;
  photoPickers = 0;
  if (second || overtaken) return never();

  const most = options.allowsMultipleSelection ? options.selectionLimit || undefined : 1;
  return answer(person.chooses.slice(0, most), async (original) => {
    const source = place('content/media', original);
    if (!original.type && onAndroid()) return { type: null, uri: source.uri, fileName: null };
    const copy = await copyIntoCache('ImagePicker', source);
    if (options.quality < 1) copy.write('Compressed again');
    return { type: 'image', uri: copy.uri, fileName: original.name, mimeType: original.type ?? null };
  });
};

let documentPickerOpen = false;
requireNativeModule('ExpoDocumentPicker').getDocumentAsync = async ({ multiple, copyToCacheDirectory }) => {
  if (documentPickerOpen) throw new CodedError('ERR_PICKING_IN_PROGRESS');
  documentPickerOpen = true;
  await timeToChoose();
  documentPickerOpen = false;

  return answer(person.chooses.slice(0, multiple ? undefined : 1), async (original) => {
    // iOS has made a copy already. Android gives the provider's address.
    let file = place(onAndroid() ? 'content/documents' : 'tmp/app-Inbox', original);
    if (copyToCacheDirectory) {
      person.copiedOnMainThread += sizeOf(original);
      file = await copyIntoCache('DocumentPicker', file);
    }
    const mimeType = original.type ?? (onAndroid() ? null : 'application/octet-stream');
    return { uri: file.uri, name: original.name, size: sizeOf(original), mimeType };
  });
};

function browserFile(original: Original) {
  const file = new File([original.content], original.name, { type: original.type });
  if (original.unreadable)
    file.slice = () =>
      ({ arrayBuffer: () => Promise.reject(new DOMException('', 'NotReadableError')) }) as any;
  return Object.defineProperty(file, 'size', { value: sizeOf(original) });
}

// As in Safari, only an input that is in the page gets an answer. One tap opens one dialog, and later ones are cancelled.
let dialogOpen = false;
document.addEventListener('click', async ({ target }) => {
  const input = target as HTMLInputElement;
  if (dialogOpen) return fire(input, 'cancel');
  dialogOpen = true;
  await timeToChoose();
  dialogOpen = false;
  const files = person.chooses.slice(0, input.multiple ? undefined : 1).map(browserFile);
  Object.defineProperty(input, 'files', { value: files });
  fire(input, files.length > 0 ? 'change' : 'cancel');
});
