import { join } from 'node:path';
import type { Database } from './database/database';
import { openEmbedded } from './database/embedded';
import { openPostgres } from './database/postgres';
import { FolderStore } from './media/folderStore';
import type { ObjectStore } from './media/objectStore';
import type { Settings } from './settings';
import { type Log, rootCause } from './support/log';
import { OperatorError } from './support/operatorError';

/** Turns a failure to start into a message that names the setting to look at. */
export function blame(setting: string): (error: unknown) => never {
  return (error) => {
    if (error instanceof OperatorError) throw error;
    const { message, code } = rootCause(error);
    throw new OperatorError(`${setting} does not work: ${message || String(code)}`);
  };
}

export function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Database> {
  return DATABASE_URL
    ? openPostgres(DATABASE_URL, log).catch(blame('DATABASE_URL'))
    : openEmbedded(DATA_DIR).catch(blame('DATA_DIR'));
}

export async function openStore({ DATA_DIR }: Settings): Promise<ObjectStore> {
  return new FolderStore(join(DATA_DIR, 'media'));
}
