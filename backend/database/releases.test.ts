import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import sodium from 'libsodium-wrappers';
import { expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../backup/restoreBackup';
import { newKeys } from '../testing/actor';
import { scratchFolder } from '../testing/processes';
import { signIn } from '../testing/school';
import { startServerProcess } from '../testing/serverProcess';
import { startTestServer } from '../testing/testServer';
import { readEverything } from './testing/readEverything';

const RELEASES = 'backend/database/testing/releases';

test.each(readdirSync(RELEASES))('the data folder and the backup in %s still open', async (name) => {
  const folder = await scratchFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  execFileSync('tar', ['-x', '-C', folder], {
    input: brotliDecompressSync(readFileSync(join(RELEASES, name))),
  });
  const { email, secret, held } = JSON.parse(readFileSync(join(folder, 'reader.json'), 'utf8'));

  const upgraded = await startServerProcess({ DATA_DIR: join(folder, 'data') });
  onTestFinished(async () => void (await upgraded.stop()));
  const restored = await startTestServer();
  onTestFinished(restored.close);
  await restoreBackup(restored.database.db, restored.store, join(folder, 'backup'), restored.now());

  await sodium.ready;
  for (const server of [upgraded, restored]) {
    const reader = await signIn(server, email, newKeys(secret));
    await reader.call('linkDevice', reader.linking());
    expect(await readEverything(reader)).toMatchObject(held);
    for (const { id, head } of held.conversations) expect((await reader.send(id)).position).toBe(head + 1);
  }
});
