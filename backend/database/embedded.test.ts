import fs from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../testing/processes';
import { School } from '../testing/school';
import { runCommand, type ServerProcess, startServerProcess } from '../testing/serverProcess';
import { Traffic } from '../testing/traffic';
import { openEmbedded } from './embedded';
import { setupLinks } from './schema';

const DATA_DIR = await scratchFolder();
let server: ServerProcess = await startServerProcess({ DATA_DIR });
const school = await School.found(server);
const [owner, ...others] = await school.staff(4);
const { channel } = await school.channel(owner, ...others);
afterAll(() => server.stop().then(() => rm(DATA_DIR, { recursive: true })));

const startAgain = async () => (server = await startServerProcess({ DATA_DIR, PORT: server.port }));

test('with no SMTP, mail is saved in the outbox folder', async () => {
  const outbox = join(DATA_DIR, 'outbox');
  const mails = await Promise.all(
    (await readdir(outbox))
      .filter((name) => name.endsWith('.eml'))
      .map((name) => readFile(join(outbox, name), 'utf8')),
  );
  expect(
    mails.filter((mail) => mail.includes(`To: ${owner.email}`) && /\/sign-in#[\w-]{43}/.test(mail)),
  ).toHaveLength(1);
});

test('a second server on the same folder is refused', async () => {
  expect(await runCommand([], { DATA_DIR })).toEqual({
    status: 1,
    output: `Another server is already using ${DATA_DIR}. Stop it first, or set DATA_DIR to a different folder.\n`,
  });
});

test('killing the server in mid-traffic, or stopping it, loses no ticked message', async () => {
  const traffic = new Traffic(channel, [owner, ...others]);
  for (const [signal, status] of [
    ['SIGKILL', null],
    ['SIGKILL', null],
    ['SIGTERM', 0],
  ] as const) {
    await traffic.flows();
    expect(await server.stop(signal)).toBe(status);
    await startAgain();
  }
  await traffic.flows();
  await traffic.expectNothingLost(owner);
  expect(server.setupToken).toBeUndefined();
});

test('a commit reaches fsync before it returns', async () => {
  await server.stop();
  const database = await openEmbedded(DATA_DIR);
  onTestFinished(database.close);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  await database.db.insert(setupLinks).values({ tokenHash: 'any' });

  const wal = join(DATA_DIR, 'database', 'pg_wal');
  const walFiles = (await readdir(wal)).map((name) => fs.statSync(join(wal, name)).ino);
  expect(walFiles).toContain(fs.fstatSync(fsync.mock.lastCall![0]).ino);
});
