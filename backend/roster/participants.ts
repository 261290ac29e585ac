import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { isAnyOf, type Parameter } from '../database/database';
import { conversationMembers, conversations } from '../database/schema';
import type { Change } from './roster';

/** Matches the conversations that a person is in, or with `active` false, has left. */
export const hasParticipant = (userId: Parameter<string>, active = true): SQL =>
  sql`${conversations.id} in (
    select conversation_id from conversation_members where user_id = ${userId} and active = ${active})`;

/**
 * Raises the key version of the matching conversations, and gives their ids. It locks them in the order
 * that appends do, so a change must name all of its conversations in its first call.
 */
export async function retireKeys({ db }: Change, which: SQL | undefined): Promise<string[]> {
  const locked = db
    .select({ id: conversations.id })
    .from(conversations)
    .where(which)
    .orderBy(conversations.id)
    .for('no key update');
  const raised = await db
    .update(conversations)
    .set({ keyVersion: sql`${conversations.keyVersion} + 1`, hasKey: false })
    .where(inArray(conversations.id, locked))
    .returning({ id: conversations.id });
  return raised.map(({ id }) => id);
}

/** Newcomers read only what is appended from now on. */
export async function admit(change: Change, conversationIds: string[], userIds: string[]): Promise<void> {
  await change.db.execute(sql`
    insert into conversation_members (conversation_id, user_id, since)
    select id, user_id, head from conversations, unnest(${sql.param(userIds)}::uuid[]) user_id
    where ${isAnyOf(conversations.id, conversationIds)}
    on conflict (conversation_id, user_id) do update set active = true, since = excluded.since`);
  change.tellPeople(userIds);
}

export async function dismiss(change: Change, conversationIds: string[], userId: string): Promise<void> {
  await change.db
    .update(conversationMembers)
    .set({ active: false })
    .where(
      and(
        eq(conversationMembers.userId, userId),
        isAnyOf(conversationMembers.conversationId, conversationIds),
      ),
    );
  change.tellPeople([userId]);
}
