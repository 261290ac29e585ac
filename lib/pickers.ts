import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/services/files/pickedFile';
import { pickedFrom } from './fileHandles';
import { discardPlainFile, emptyInbox } from './plainFiles';

function copyAt(uri: string, name?: string | null, mimeType?: string): PickedFile {
  const file = new File(uri);
  return pickedFrom(file, { name: name ?? file.name, mimeType, discard: () => discardPlainFile(uri) });
}

/** As they are stored, metadata included. Empty if the person cancels. Discard each one when it is read. */
export async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: LIMITS.filesPerMessage,
    quality: 1,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => copyAt(uri, fileName, mimeType));
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true }).finally(
    emptyInbox,
  );
  return (assets ?? []).map(({ uri, name, mimeType }) => copyAt(uri, name, mimeType));
}
