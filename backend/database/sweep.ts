import { and, lte, sql } from 'drizzle-orm';
import type { Database } from './database';
import { rateCounters, sessions, signInLinks } from './schema';

/** Deletes what has expired. A revoked device's session stays, to tell that device to erase itself. */
export async function sweepRecords({ db, pool }: Database, now: number): Promise<void> {
  await db.delete(signInLinks).where(lte(signInLinks.expiresAt, now));
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now));
  await db
    .delete(sessions)
    .where(
      and(
        lte(sessions.expiresAt, now),
        sql`not exists (select from devices where id = device_id and revoked)`,
      ),
    );
  if (pool) return;
  // The embedded database has no background processes to do these.
  await db.execute(sql`vacuum analyze`);
  await db.execute(sql`checkpoint`);
}
