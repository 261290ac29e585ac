import { and, desc, eq } from 'drizzle-orm';
import { requireAdmin } from '../../access/rights';
import { isAnyOf, type Queries } from '../../database/database';
import { invitations, mails, memberships, users } from '../../database/schema';
import { issueInvitations, tellInvitees } from '../../roster/invitations';
import { Refused } from '../../support/refusal';
import type { Handlers } from '../handlers';

async function membersAmong(db: Queries, schoolId: string, emails: string[]): Promise<Set<string>> {
  const members = await db
    .select({ email: users.email })
    .from(users)
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .where(
      and(eq(memberships.schoolId, schoolId), eq(memberships.status, 'active'), isAnyOf(users.email, emails)),
    );
  return new Set(members.map(({ email }) => email));
}

export const invitationHandlers: Handlers<'listInvitations' | 'invite' | 'revokeInvitation'> = {
  async listInvitations({ schoolId }, { userId }, { db, now }) {
    await requireAdmin(db, schoolId, userId);
    const stored = await db
      .select()
      .from(invitations)
      .where(eq(invitations.schoolId, schoolId))
      .orderBy(desc(invitations.invitedAt), invitations.email);
    return {
      invitations: stored.map(({ id, email, status, mail, invitedAt, expiresAt }) => {
        const hasExpired = status === 'pending' && expiresAt <= now();
        return { id, email, status: hasExpired ? 'expired' : status, mail, invitedAt, expiresAt };
      }),
    };
  },

  async invite({ schoolId, emails, language }, caller, { roster, limits, chores }) {
    const distinct = [...new Set(emails)];
    const members = await roster.change(caller, async (change) => {
      const { db, now } = change;
      await requireAdmin(db, schoolId, caller.userId);
      const present = await membersAmong(db, schoolId, distinct);
      const newcomers = distinct.filter((email) => !present.has(email));
      if (newcomers.length === 0) return present;
      await limits.spend('invitationsPerSchool', schoolId, newcomers.length, db);
      const terms = { schoolId, role: 'staff', invitedBy: caller.userId, mail: 'waiting' } as const;
      const issued = await issueInvitations(change, newcomers, terms);
      await db
        .insert(mails)
        .values(
          issued.map(({ id, email }) => ({ recipient: email, language, invitationId: id, dueAt: now })),
        );
      return present;
    });
    void chores.mail.run();
    return {
      results: distinct.map((email) => ({
        email,
        outcome: members.has(email) ? 'alreadyMember' : 'invited',
      })),
    };
  },

  revokeInvitation: ({ schoolId, invitationId }, caller, { roster }) =>
    roster.change(caller, async (change) => {
      await requireAdmin(change.db, schoolId, caller.userId);
      const thisOne = and(eq(invitations.id, invitationId), eq(invitations.schoolId, schoolId));
      const [invitation] = await change.db.select().from(invitations).where(thisOne);
      if (!invitation || invitation.status === 'accepted') throw new Refused('notFound');
      await change.db.update(invitations).set({ status: 'revoked' }).where(thisOne);
      await tellInvitees(change, [invitation.email]);
      return {};
    }),
};
