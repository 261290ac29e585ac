import type { PickedFile } from '@/services/files/pickedFile';

export const contentOf = async (file: PickedFile, offset = 0, length = file.size) =>
  String(Buffer.from(await file.read(offset, length)));
