import type { Manifest } from '../backup/format';
import { restoreBackup } from '../backup/restoreBackup';
import { takeBackup } from '../backup/takeBackup';
import { openStore } from '../storage';
import type { Site } from './site';

const contents = ({ rows, files }: Manifest): string =>
  `schools: ${rows.schools}, people: ${rows.users}, log entries: ${rows.entries}, files: ${files.length}`;

export async function backup({ database, settings }: Site, folder: string): Promise<string> {
  const manifest = await takeBackup(database.db, await openStore(settings), folder, Date.now());
  return `Backed up to ${folder} (${contents(manifest)}).`;
}

export async function restore({ database, settings }: Site, folder: string): Promise<string> {
  const manifest = await restoreBackup(database.db, await openStore(settings), folder, Date.now());
  return [
    `Restored the state of ${manifest.takenAt} (${contents(manifest)}).`,
    'Everyone must sign in again; their devices keep their history.',
    '',
    'People removed and devices revoked since then are back. Before you start the server, repeat',
    'those removals with "remove", and those revocations with "sign-out".',
    'Teams and channels deleted since then are back too. Ask an administrator to delete them again.',
  ].join('\n');
}
