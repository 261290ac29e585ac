import { sql } from 'drizzle-orm';
import { requireSession } from '../access/sessions';
import { ADVISORY_LOCKS, type Queries } from '../database/database';
import { rosterChanges } from '../database/schema';
import type { Clock } from '../services';

export const NEWEST_CHANGE = sql<number>`(select coalesce(max(id), 0) from roster_changes)`;

/** One transaction, and who must hear of it once it is committed. */
export class Change {
  private readonly userIds: string[] = [];
  private readonly schoolIds: string[] = [];

  constructor(
    readonly db: Queries,
    readonly now: number,
  ) {}

  /** Their sockets are also moved into the rooms where they now belong. */
  tellPeople(userIds: string[]): void {
    this.userIds.push(...userIds);
  }

  tellSchools(schoolIds: string[]): void {
    this.schoolIds.push(...schoolIds);
  }

  /** False if there is nobody to tell. */
  async record(): Promise<boolean> {
    const { userIds, schoolIds, now: madeAt } = this;
    if (userIds.length + schoolIds.length === 0) return false;
    await this.db.insert(rosterChanges).values({ id: sql`${NEWEST_CHANGE} + 1`, userIds, schoolIds, madeAt });
    return true;
  }
}

/**
 * The one door for changes to who is where: people, devices, teams and conversations. They are rare and
 * short, so they take turns under one lock across all processes, and none of them can race another.
 */
export class Roster {
  /** Changes queue here first, so that waiting ones hold no database connection. */
  private lastInLine: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Queries,
    private readonly now: Clock,
    private readonly announce: () => Promise<void>,
  ) {}

  /** The caller's session is checked again under the lock, since it may have been revoked in the queue. */
  async change<Result>(
    caller: { tokenHash: string } | null,
    work: (change: Change) => Promise<Result>,
  ): Promise<Result> {
    const committed = this.lastInLine.then(() =>
      this.db.transaction(async (db) => {
        await db.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.roster})`);
        const change = new Change(db, this.now());
        if (caller) await requireSession(db, caller.tokenHash, change.now);
        return { result: await work(change), isNews: await change.record() };
      }),
    );
    this.lastInLine = committed.catch(() => {});
    const { result, isNews } = await committed;
    if (isNews) await this.announce();
    return result;
  }
}
