import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Server } from './server';

/** The sealed files in the server's folder, by name. */
export function storedObjects({ dataDir }: Server) {
  const folder = join(dataDir, 'media');
  return existsSync(folder) ? readdirSync(folder).filter((name) => name !== 'unfinished') : [];
}

/** The server's files, its database's among them, that hold one of these in the clear. */
export function serverFilesWith({ dataDir }: Server, secrets: (string | Buffer)[]) {
  return readdirSync(dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => {
      const content = existsSync(path) ? readFileSync(path) : Buffer.of();
      return secrets.some((secret) => content.includes(secret));
    });
}
