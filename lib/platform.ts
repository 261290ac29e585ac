import type { Platform } from '@/services/ports';
import { openBlobs } from './blobs';
import { device } from './device';
import { notes } from './notes';
import { openRecords } from './records';
import { openSecrets } from './secrets';
import { loadSodium } from './sodium';

export async function openPlatform(serverUrl: string): Promise<Platform> {
  const [sodium, secrets] = await Promise.all([loadSodium(), openSecrets()]);
  return { serverUrl, device, sodium, secrets, notes, openRecords, openBlobs };
}
