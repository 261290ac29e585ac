import { sql } from 'drizzle-orm';
import { MEGABYTE } from '@/constants/limits';
import type { LogEntry, LogPage } from '@/types/entries';
import type { RouteInput } from '@/types/routes';
import { requireParticipant } from '../../access/rights';
import { type Queries, rows } from '../../database/database';
import { found } from '../../support/refusal';
import type { Handlers } from '../handlers';

const PAGE = { entries: 1000, bytes: 2 * MEGABYTE };
/** An entry's hash, signature and field names. */
const FIXED_ENTRY_BYTES = 230;

type Cursor = RouteInput<'readLog'>;
/** The positions after `start`, up to `head`. */
type Unread = { id: string; start: number; head: number };

function findUnread(db: Queries, userId: string, cursors: Cursor[]): Promise<Unread[]> {
  const distinct = [...new Map(cursors.map((cursor) => [cursor.conversationId, cursor])).values()];
  return rows(
    db,
    sql`select c.id, c.head, greatest(member.since,
        (select position from entries where conversation_id || id = c.id || cursor.after)) as start
      from rows from (json_to_recordset(${JSON.stringify(distinct)}) as ("conversationId" text, after text))
        with ordinality cursor
      join conversations c on c.id = cursor."conversationId"
      join conversation_members member on member.conversation_id = c.id
      where member.user_id = ${userId} and member.active order by ordinality`,
  );
}

/** Logs have no gaps, so a page's share of each is known before any entry is read. */
async function readEntries(db: Queries, logs: Unread[]): Promise<(LogEntry & { id: string })[]> {
  let room = PAGE.entries;
  const ranges = logs.flatMap(({ id, start, head }, rank) => {
    const count = Math.min(head - start, room);
    room -= count;
    return count > 0 ? [{ id, rank, start, last: start + count }] : [];
  });
  if (ranges.length === 0) return [];
  return rows(
    db,
    sql`select id, position, sent_at as "sentAt", header, ciphertext, hash, signature from (
        select span.id, rank, e.position, sent_at, header, ciphertext, hash, signature,
          sum(octet_length(header) + coalesce(octet_length(ciphertext), 0) + ${FIXED_ENTRY_BYTES})
            over (order by rank, e.position) as bytes_so_far
        from json_to_recordset(${JSON.stringify(ranges)}) as span (id text, rank int, start int, last int),
          lateral (select * from entries where conversation_id = span.id and position > start and position <= last
            order by position limit last - start) e
      ) sized where bytes_so_far <= ${PAGE.bytes} order by rank, position`,
  );
}

async function readPages(db: Queries, userId: string, cursors: Cursor[]): Promise<LogPage[]> {
  const logs = await findUnread(db, userId, cursors);
  const entriesOf = new Map(logs.map(({ id }) => [id, [] as LogEntry[]]));
  for (const { id, ...entry } of await readEntries(db, logs)) entriesOf.get(id)?.push(entry);
  return logs.flatMap(({ id, start, head }) => {
    const entries = entriesOf.get(id) ?? [];
    const more = start + entries.length < head;
    return more && entries.length === 0 ? [] : [{ conversationId: id, entries, more }];
  });
}

export const logHandlers: Handlers<'readLog' | 'readLogs'> = {
  async readLog(cursor, { userId }, { db }) {
    const [page] = await readPages(db, userId, [cursor]);
    if (!page) await requireParticipant(db, cursor.conversationId, userId);
    return found(page);
  },

  readLogs: async ({ cursors }, { userId }, { db }) => ({ pages: await readPages(db, userId, cursors) }),
};
