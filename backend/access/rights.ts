import { and, eq, type SQL } from 'drizzle-orm';
import type { SchoolRole } from '@/types/people';
import type { Queries } from '../database/database';
import { conversationMembers, conversations, memberships, teamMembers, teams } from '../database/schema';
import { found, Refused } from '../support/refusal';

export const membershipOf = (schoolId: string, userId: string): SQL | undefined =>
  and(eq(memberships.schoolId, schoolId), eq(memberships.userId, userId));

export const seatOf = (teamId: string, userId: string): SQL | undefined =>
  and(eq(teamMembers.teamId, teamId), eq(teamMembers.userId, userId));

/** For the caller. Only they are told of their removal; everyone else learns nothing. */
export async function requireMember(db: Queries, schoolId: string, userId: string): Promise<SchoolRole> {
  const [membership] = await db.select().from(memberships).where(membershipOf(schoolId, userId));
  if (membership?.status === 'removed') throw new Refused('removed', { schoolId });
  return found(membership).role;
}

export async function requireAdmin(db: Queries, schoolId: string, userId: string): Promise<void> {
  if ((await requireMember(db, schoolId, userId)) !== 'admin') throw new Refused('notFound');
}

/** For someone whom the caller names. */
export async function requireColleague(db: Queries, schoolId: string, userId: string): Promise<void> {
  const [membership] = await db.select().from(memberships).where(membershipOf(schoolId, userId));
  if (membership?.status !== 'active') throw new Refused('notFound');
}

/** A team's managers are its owners and its school's administrators. Gives the school's id. */
export async function requireTeamRight(
  db: Queries,
  teamId: string,
  userId: string,
  right: 'member' | 'manager',
): Promise<string> {
  const [team] = await db
    .select({ schoolId: teams.schoolId, owner: teamMembers.owner })
    .from(teams)
    .leftJoin(teamMembers, seatOf(teamId, userId))
    .where(eq(teams.id, teamId));
  const { schoolId, owner } = found(team);
  const role = await requireMember(db, schoolId, userId);
  if (role === 'admin' || owner || (right === 'member' && owner !== null)) return schoolId;
  throw new Refused('notFound');
}

/** Gives the position after which the person may read. */
export async function requireParticipant(
  db: Queries,
  conversationId: string,
  userId: string,
): Promise<number> {
  const [row] = await db
    .select({ schoolId: conversations.schoolId, member: conversationMembers })
    .from(conversations)
    .leftJoin(
      conversationMembers,
      and(eq(conversationMembers.conversationId, conversations.id), eq(conversationMembers.userId, userId)),
    )
    .where(eq(conversations.id, conversationId));
  const { schoolId, member } = found(row);
  if (member?.active) return member.since;
  await requireMember(db, schoolId, userId);
  throw new Refused('notFound');
}
