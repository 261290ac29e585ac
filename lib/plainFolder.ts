import { Directory, File, Paths } from 'expo-file-system';
import { writeChunks } from './fileHandles';

// Phones only. The share sheet and the player take nothing but a file, so a plain one exists while they run.

export type PlainCopy = { file: File; discard(): void };

let made = 0;

/** A place for one file. What a killed app leaves here is swept at the next launch. */
export function plainPlace(name: string): PlainCopy {
  const folder = new Directory(Paths.cache, 'Plain', `${Date.now()}-${made++}`);
  folder.create({ intermediates: true });
  return {
    file: new File(folder, name),
    discard() {
      if (folder.exists) folder.delete();
    },
  };
}

export async function plainCopy(name: string, chunks: AsyncIterable<Uint8Array>): Promise<PlainCopy> {
  const copy = plainPlace(name);
  try {
    copy.file.create();
    await writeChunks(copy.file, chunks);
    return copy;
  } catch (error) {
    copy.discard();
    throw error;
  }
}
