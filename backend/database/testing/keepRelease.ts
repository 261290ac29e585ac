// Run `npx tsx backend/database/testing/keepRelease.ts` for each release. It adds what this release writes
// to disk to the fixtures that every later one must open.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { version } from '@/package.json';
import { scratchFolder } from '../../testing/processes';
import { School } from '../../testing/school';
import { runCommand, startServerProcess } from '../../testing/serverProcess';
import { readEverything } from './readEverything';

async function keepRelease() {
  const folder = await scratchFolder();
  const DATA_DIR = join(folder, 'data');
  const server = await startServerProcess({ DATA_DIR });
  const school = await School.found(server);
  const { a, b, chat } = await school.pair();
  const { channel } = await school.channel(a, b);
  const { id: target } = await b.send(chat, { objects: [await b.upload(randomBytes(100))] });
  await a.send(chat, { kind: 'reaction', target });
  await a.send(channel, { kind: 'deletion', target: (await a.send(channel)).id });
  await a.call('putReceipts', { receipts: [{ conversationId: chat, delivered: 2, read: 1 }] });
  const reader = { email: a.email, secret: a.keys.secret, held: await readEverything(a) };
  await runCommand(['backup', join(folder, 'backup')], { DATA_DIR });
  await server.stop();

  await writeFile(join(folder, 'reader.json'), JSON.stringify(reader));
  const archive = execFileSync('tar', ['-c', '--exclude=outbox', '-C', folder, '.'], { maxBuffer: Infinity });
  const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
  await writeFile(
    `backend/database/testing/releases/${version}.tar.br`,
    brotliCompressSync(archive, { params }),
  );
  await rm(folder, { recursive: true });
}

void keepRelease();
