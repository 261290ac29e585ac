import { open, stat } from 'node:fs/promises';

/** Returns once a file's bytes, or a folder's list of names, would survive a power cut. */
export async function syncToDisk(path: string): Promise<void> {
  const isFolder = (await stat(path)).isDirectory();
  // Windows cannot sync a folder, and syncs a file only if it is open for writing.
  if (isFolder && process.platform === 'win32') return;
  const handle = await open(path, isFolder ? 'r' : 'r+');
  await handle.sync().finally(() => handle.close());
}
