import { open, stat } from 'node:fs/promises';

export const CAN_SYNC_FOLDERS = process.platform !== 'win32';

/** Returns once a file's bytes, or a folder's list of names, would survive a power cut. */
export async function syncToDisk(path: string): Promise<void> {
  const isFolder = (await stat(path)).isDirectory();
  if (isFolder && !CAN_SYNC_FOLDERS) return;
  // Windows syncs a file only if it is open for writing.
  const handle = await open(path, isFolder ? 'r' : 'r+');
  await handle.sync().finally(() => handle.close());
}
