import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../support/operatorError';

export class FolderInUse extends OperatorError {
  constructor(readonly folder: string) {
    super(`Another server is already using ${folder}. Stop it first, or set DATA_DIR to a different folder.`);
  }
}

/** Two processes on one embedded database would silently lose rows. The system frees the lock of a killed one. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a+');
  if (!tryLock(file)) {
    closeSync(file);
    throw new FolderInUse(folder);
  }
  return () => closeSync(file);
}
