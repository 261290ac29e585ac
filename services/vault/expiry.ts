import { z } from 'zod';
import type { FileSeal } from '@/types/content';
import type { Cipher } from '@/utils/cipher';
import { parseJson } from '@/utils/parseJson';
import { SealedFiles } from '../files/sealedFiles';
import type { BlobStore, Platform } from '../ports';

const NOTE = 'vaults';

type Storage = Pick<Platform, 'notes' | 'openBlobs'>;

/** Files whose names start with their expiry, so that erasing them on time takes no key. */
export class ExpiringFiles extends SealedFiles {
  constructor(
    cipher: Cipher,
    blobs: BlobStore,
    private readonly expiresAt: number,
  ) {
    super(cipher, blobs);
  }

  override nameOf(file: Pick<FileSeal, 'fileKey'>): string {
    return `${this.expiresAt}_${super.nameOf(file)}`;
  }
}

async function notedVaults({ notes }: Storage): Promise<string[]> {
  return parseJson(z.array(z.string()), (await notes.get(NOTE)) ?? '') ?? [];
}

/** Keeps the list of the blob stores that `eraseExpiredFiles` visits. */
export async function noteVault(
  storage: Storage,
  name: string,
  { exists }: { exists: boolean },
): Promise<void> {
  const noted = await notedVaults(storage);
  if (noted.includes(name) === exists) return;
  const others = noted.filter((other) => other !== name);
  const names = exists ? [...others, name] : others;
  await (names.length > 0 ? storage.notes.set(NOTE, JSON.stringify(names)) : storage.notes.remove(NOTE));
}

/** For when no vault is open: the phone is locked, the app is closed, or the session has run out. */
export async function eraseExpiredFiles(storage: Storage): Promise<void> {
  for (const vault of await notedVaults(storage)) {
    const blobs = await storage.openBlobs(vault);
    const expired = (await blobs.names()).filter((name) => parseInt(name, 10) <= Date.now());
    for (const name of expired) await blobs.remove(name);
  }
}
