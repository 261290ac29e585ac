import { membershipOf, requireAdmin, requireColleague } from '../../access/rights';
import { memberships } from '../../database/schema';
import { revokeDevices, signOutEverywhere } from '../../roster/devices';
import { directoriesChanged, expel, isMemberAnywhere, requireAnotherAdmin } from '../../roster/people';
import { found, Refused } from '../../support/refusal';
import type { Handlers } from '../handlers';

export const memberHandlers: Handlers<'removeMember' | 'setMemberRole' | 'signOutMember'> = {
  removeMember: ({ schoolId, userId }, caller, { roster }) =>
    roster.change(caller, async (change) => {
      const { db } = change;
      await requireAdmin(db, schoolId, caller.userId);
      const [membership] = await db.select().from(memberships).where(membershipOf(schoolId, userId));
      if (found(membership).status === 'removed') return {};
      await requireAnotherAdmin(db, schoolId, userId);
      await expel(change, schoolId, userId);
      if (!(await isMemberAnywhere(db, userId))) await revokeDevices(change, userId, [], schoolId);
      return {};
    }),

  setMemberRole: ({ schoolId, userId, role }, caller, { roster }) =>
    roster.change(caller, async (change) => {
      const { db } = change;
      await requireAdmin(db, schoolId, caller.userId);
      await requireColleague(db, schoolId, userId);
      if (role !== 'admin') await requireAnotherAdmin(db, schoolId, userId);
      await db.update(memberships).set({ role }).where(membershipOf(schoolId, userId));
      await directoriesChanged(change, [schoolId]);
      return {};
    }),

  signOutMember: ({ schoolId, userId }, caller, { roster }) =>
    roster.change(caller, async (change) => {
      await requireAdmin(change.db, schoolId, caller.userId);
      await requireColleague(change.db, schoolId, userId);
      // An unapproved device may not revoke its owner's others, an administrator's included.
      if (userId === caller.userId && !caller.approved) throw new Refused('notFound');
      await signOutEverywhere(change, userId);
      return {};
    }),
};
