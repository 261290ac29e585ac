import { and, eq, type SQL, sql } from 'drizzle-orm';
import { requireAdmin } from '../../access/rights';
import { only } from '../../database/database';
import { memberships, schools } from '../../database/schema';
import { activeMembershipsOf, enrol } from '../../roster/people';
import type { Handlers } from '../handlers';

const groupOf = (schoolId: string): SQL => sql`(select group_id from schools where id = ${schoolId})`;

export const schoolHandlers: Handlers<'setPolicies' | 'listGroup' | 'addSchool'> = {
  setPolicies: ({ schoolId, aiHelpAllowed }, caller, { roster }) =>
    roster.change(caller, async (change) => {
      await requireAdmin(change.db, schoolId, caller.userId);
      await change.db.update(schools).set({ aiHelpAllowed }).where(eq(schools.id, schoolId));
      change.tellSchools([schoolId]);
      return {};
    }),

  async listGroup({ schoolId }, { userId }, { db }) {
    await requireAdmin(db, schoolId, userId);
    return {
      schools: await db
        .select({ id: schools.id, name: schools.name, role: memberships.role })
        .from(schools)
        .leftJoin(memberships, and(eq(memberships.schoolId, schools.id), activeMembershipsOf(userId)))
        .where(eq(schools.groupId, groupOf(schoolId)))
        .orderBy(schools.createdAt, schools.id),
    };
  },

  addSchool: ({ schoolId, name }, caller, { roster, limits }) =>
    roster.change(caller, async (change) => {
      const { db, now } = change;
      await requireAdmin(db, schoolId, caller.userId);
      await limits.spend('newGroupsPerPerson', caller.userId, 1, db);
      const { id } = await db
        .insert(schools)
        .values({ name, groupId: groupOf(schoolId), createdAt: now })
        .returning()
        .then(only);
      await enrol(change, id, caller.userId, 'admin');
      return { id, name, role: 'admin' };
    }),
};
