import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { value } from '../../database/database';
import { hashOf } from '../../support/secrets';
import { schoolForThisFile } from '../../testing/suite';

const { server, school } = await schoolForThisFile();

const ROWS_READ = sql`(select sum(pg_stat_get_xact_tuples_returned(oid))::int from pg_class
  where oid = 'entries'::regclass or oid in (select indexrelid from pg_index where indrelid = 'entries'::regclass))`;

test.each([0, 3])(
  'an append reads a few rows of a long log, even by a plan made when it had %i',
  async (length) => {
    const { a, chat } = await school.pair();
    await a.publishKey(chat);
    for (let count = 0; count < length; count++) await a.send(chat);
    await server.query('vacuum analyze');

    // One transaction, so that both the plan and the counters are those of one connection.
    await server.database.db.transaction(async (db) => {
      async function append(fields = {}) {
        const sealed = a.seal(chat, fields);
        const item = { ...JSON.parse(sealed.header), ...sealed, tokenHash: hashOf(a.token) };
        expect(
          await value(db, sql`append_entries(${JSON.stringify([item])}, ${server.now()}) -> 0 ->> 0`),
        ).toBe('stored');
        return item.id;
      }
      const appendAndDelete = async () => append({ kind: 'deletion', target: await append() });
      for (let count = 0; count < 100; count++) await appendAndDelete();

      const before = await value<number>(db, ROWS_READ);
      await appendAndDelete();
      const read = (await value<number>(db, ROWS_READ)) - before;
      expect(read).toBeGreaterThan(0);
      expect(read).toBeLessThan(10);
    });
  },
);
