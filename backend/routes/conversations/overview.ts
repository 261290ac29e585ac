import { type SQL, sql } from 'drizzle-orm';
import type { Conversation } from '@/types/conversations';
import { requireColleague, requireMember } from '../../access/rights';
import { jsonRows, only, prepared, value } from '../../database/database';
import { conversations } from '../../database/schema';
import { deletedChannelsOf } from '../../roster/channels';
import { admit, hasParticipant } from '../../roster/participants';
import { Refused } from '../../support/refusal';
import { accountView } from '../account/accountView';
import { type Handlers, JsonText } from '../handlers';
import { hasTeamMember, teamsView } from '../teams/teamsView';

const conversationsView = (which: SQL): SQL =>
  jsonRows(sql`
    select id, school_id as "schoolId", type, team_id as "teamId", name, topic, key_version as "keyVersion",
      head, last_message_at as "lastMessageAt",
      ${jsonRows(sql`
        select user_id as "userId", active, since, delivered, read
        from conversation_members where conversation_id = conversations.id order by user_id`)} as members
    from conversations where ${which} order by created_at, id`);

const directoryView = (schoolId: string): SQL => sql`(
  select json_build_object('version', directory_version, 'people', ${jsonRows(sql`
    select person.id, email, display_name as "displayName", job_role as "jobRole", role, status,
      ${jsonRows(sql`
        select id, kind, box_key as "boxKey", sign_key as "signKey", approved, revoked, linked_at as "linkedAt",
          case when approved_by is not null
            then json_build_object('by', approved_by, 'signature', approval_signature) end as approval
        from devices where user_id = person.id order by linked_at, id`)} as devices
    from memberships join users person on person.id = user_id
    where school_id = schools.id order by joined_at, person.id`)})
  from schools where id = ${schoolId})`;

const [READER, NOW] = [sql.placeholder('userId'), sql.placeholder('now')];
const readOverview = prepared<string>(
  'overview',
  sql`json_build_object(
        'epoch', (select epoch from installation),
        'now', ${NOW}::bigint,
        'account', ${accountView(READER, NOW)},
        'conversations', ${conversationsView(hasParticipant(READER))},
        'deletedChannels', ${deletedChannelsOf(READER)},
        'teams', ${teamsView(hasTeamMember(READER))})::text`,
);

// Each answer is one statement, and so one consistent picture.
export const overviewHandlers: Handlers<'overview' | 'directory' | 'openDirect'> = {
  overview: async (_, { userId }, { db, now }) =>
    new JsonText(await readOverview(db, { userId, now: now() })),

  async directory({ schoolId }, { userId }, { db }) {
    await requireMember(db, schoolId, userId);
    return new JsonText(await value(db, sql`${directoryView(schoolId)}::text`));
  },

  openDirect: ({ schoolId, userId }, caller, { roster, cipher }) =>
    roster.change(caller, async (change) => {
      const { db, now } = change;
      await requireMember(db, schoolId, caller.userId);
      if (userId === caller.userId)
        throw new Refused('invalid', { message: 'A direct chat needs two people.' });
      const id = cipher.directId(schoolId, caller.userId, userId);
      const created = await db
        .insert(conversations)
        .values({
          id,
          schoolId,
          type: 'direct',
          keyVersion: sql`(select first_key_version from installation)`,
          createdAt: now,
        })
        .onConflictDoNothing()
        .returning();
      if (created.length > 0) {
        await requireColleague(db, schoolId, userId);
        await admit(change, [id], [caller.userId, userId]);
      }
      return only(await value<Conversation[]>(db, conversationsView(sql`id = ${id}`)));
    }),
};
