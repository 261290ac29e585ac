import { rm } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { rows } from '../database/database';
import { type Mail, mailTransportFor } from '../mail/transports';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { openStore } from '../storage';
import { createLog } from '../support/log';
import { parseMail, type TestMail } from './mailbox';
import { scratchFolder } from './processes';
import { testBucket } from './s3Server';
import { openTestDatabase } from './testDatabase';

type Options = {
  /** The server's variables. `RATE_LIMIT_FACTOR: '1'` gives the real limits. */
  env?: Record<string, string>;
  webFolder?: string;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server in this process, on a free port, with a database of its own. */
export async function startTestServer({ env, webFolder }: Options = {}) {
  const dataDir = await scratchFolder();
  const mails: TestMail[] = [];
  const logs: string[] = [];
  let clockShift = 0;

  const settings = readSettings({
    PORT: '0',
    DATA_DIR: dataDir,
    RATE_LIMIT_FACTOR: '10000',
    ...testBucket(),
    ...env,
  });
  const log = createLog((line) => logs.push(line));
  const database = await openTestDatabase(log);
  const parts = {
    database,
    log,
    store: await openStore(settings),
    transport: settings.SMTP_URL
      ? mailTransportFor(settings, () => {})
      : async (mail: Mail) => void mails.push(parseMail(mail)),
    now: () => Date.now() + clockShift,
    webFolder: webFolder ?? null,
  };
  let running = await startServer({ ...parts, settings });
  const { port, setupToken } = running;
  const query = <Row = any>(text: string) => rows<Row>(database.db, sql.raw(text));

  return {
    url: `http://127.0.0.1:${port}`,
    setupToken: setupToken!,
    dataDir,
    mails,
    logs,
    database,
    store: parts.store,
    query,
    now: parts.now,

    advanceClock(ms: number) {
      clockShift += ms;
    },

    /** Sends the mail that is due, and sweeps. */
    async runChores() {
      await Promise.all(Object.values(running.services.chores).map((chore) => chore.run()));
    },

    /** The newest sign-in mail to an address, once all waiting mail is sent. */
    async signInMail(to: string) {
      await running.services.chores.mail.run();
      const mail = mails.findLast((candidate) => candidate.to === to && candidate.token);
      if (!mail) throw new Error(`No sign-in mail went to ${to}.`);
      return mail as TestMail & { token: string; code: string };
    },

    /** Every row of every table, as text. */
    async dumpDatabase() {
      const tables = await query(`select tablename from pg_tables where schemaname = 'public' order by 1`);
      const contents = await Promise.all(tables.map(({ tablename }) => query(`select * from ${tablename}`)));
      return JSON.stringify(contents);
    },

    /** Drops every connection and comes back on the same port, with the same data. */
    async restart(whileDown?: () => Promise<unknown>) {
      await running.close();
      // Clients in this process learn of their closed connections in the next turn of the event loop.
      await setImmediate().then(() => setImmediate());
      await whileDown?.();
      running = await startServer({ ...parts, settings: { ...settings, PORT: port } });
    },

    async close() {
      await running.close();
      await database.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
