import { sql } from 'drizzle-orm';
import { requireSession } from '../access/sessions';
import { ADVISORY_LOCKS, type Queries } from '../database/database';
import type { Audience } from '../realtime/realtime';
import type { Clock } from '../services';

/** One transaction, and who must hear of it once it is committed. */
export class Change {
  readonly audience: Audience = { userIds: [], schoolIds: [] };

  constructor(
    readonly db: Queries,
    readonly now: number,
  ) {}

  /** Their sockets are also moved into the rooms where they now belong. */
  tellPeople(userIds: string[]): void {
    this.audience.userIds.push(...userIds);
  }

  tellSchools(schoolIds: string[]): void {
    this.audience.schoolIds.push(...schoolIds);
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
    private readonly announce: (audience: Audience) => Promise<void>,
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
        return { result: await work(change), audience: change.audience };
      }),
    );
    this.lastInLine = committed.catch(() => {});
    const { result, audience } = await committed;
    if (audience.userIds.length + audience.schoolIds.length > 0) await this.announce(audience);
    return result;
  }
}
