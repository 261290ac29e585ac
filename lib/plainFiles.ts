import { Directory, File, Paths } from 'expo-file-system';

/** Where the camera, the pickers, the recorder and lib/plainFolder put unencrypted files, inside the app's cache. */
const FOLDERS = [
  'Camera',
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  'Audio',
  'ExpoAudio',
  'Plain',
];

/** iOS names the same folder with and without `/private`. */
const pathOf = (uri: string): string => uri.replace(/^file:\/+(private\/)?/, '/');

/** Deletes the app's own copy. A file anywhere else can be the person's original, and stays. */
export function discardPlainFile(uri: string): void {
  const path = pathOf(uri);
  if (!path.startsWith(pathOf(Paths.cache.uri)) || path.includes('/../')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** The file's bytes. The app's own copy is gone afterwards, even if reading failed. */
export async function takePlainFile(uri: string): Promise<Uint8Array> {
  try {
    return await new File(uri).bytes();
  } finally {
    discardPlainFile(uri);
  }
}

/** For launch: removes what a killed app left behind. */
export function sweepPlainFiles(): void {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) for (const entry of folder.list()) entry.delete();
  }
}
