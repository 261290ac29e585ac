import type { Conversation } from '@/types/conversations';
import type { SchoolDirectory } from '@/types/people';
import type { RouteOutput } from '@/types/routes';
import { isDirectId } from '@/utils/cipher';
import { sameJson } from '@/utils/sameJson';
import { eraseDeletedChannels } from '../chats/deletedChannels';
import type { Context } from '../context';
import { announceReaders } from '../people/announce';
import { mergeDirectory } from '../people/knownDevices';
import type { KnownConversation } from '../storage/state';
import type { Transaction } from '../storage/transaction';
import { eraseSchool, forgetPositions } from './reset';
import { followOwnReceipt, laterReceipt } from './receipts';

type Overview = RouteOutput<'overview'>;

/** A direct chat's id proves who its two people are. */
function isGenuine({ cipher, me }: Context, { id, type, schoolId, members }: Conversation): boolean {
  if (!isDirectId(id)) return type === 'channel';
  const other = members.find(({ userId }) => userId !== me.userId);
  if (type !== 'direct' || members.length !== 2 || !members.some(({ userId }) => userId === me.userId))
    return false;
  return !!other && id === cipher.directId(schoolId, me.userId, other.userId);
}

/** Socket events may have brought later receipts and keys than the overview has. */
function merged(held: KnownConversation | undefined, listed: Conversation): KnownConversation {
  const heldMembers = new Map(held?.members.map((member) => [member.userId, member]));
  return {
    ...listed,
    listed: true,
    keyVersion: Math.max(listed.keyVersion, held?.keyVersion ?? 0),
    members: listed.members.map((member) => laterReceipt(member, heldMembers.get(member.userId) ?? member)),
  };
}

async function applyConversations(
  context: Context,
  change: Transaction,
  conversations: Conversation[],
  changedSchools: Map<string, unknown>,
): Promise<void> {
  const usable = conversations.filter(
    (listed) => change.state.schools[listed.schoolId] && isGenuine(context, listed),
  );
  const byId = new Map(usable.map((conversation) => [conversation.id, conversation]));

  for (const id of new Set([...byId.keys(), ...Object.keys(change.state.conversations)])) {
    const [held, listed] = [change.state.conversations[id], byId.get(id)];
    const conversation = listed ? merged(held, listed) : held && { ...held, listed: false };
    if (!conversation || conversation.deleted) continue;
    const changed = !sameJson(held, conversation);
    if (changed) change.setRow('conversations', id, conversation);
    if (changed || changedSchools.has(conversation.schoolId))
      await announceReaders(context, change, conversation);
    if (changed) await followOwnReceipt(context, change, conversation);
  }
}

async function fetchChangedDirectories(
  context: Context,
  { account, epoch }: Overview,
): Promise<Map<string, SchoolDirectory>> {
  const held = context.database.state;
  const changed = account.memberships.filter(
    ({ schoolId, status, directoryVersion }) =>
      status === 'active' && (held.schools[schoolId]?.version !== directoryVersion || held.epoch !== epoch),
  );
  return new Map(
    await Promise.all(
      changed.map(
        async ({ schoolId }) => [schoolId, await context.api.call('directory', { schoolId })] as const,
      ),
    ),
  );
}

/** Stores the account, people and conversations that the server lists. Returns whether a school or a channel was erased. */
export async function applyOverview(context: Context, overview: Overview): Promise<boolean> {
  const { account, teams, epoch } = overview;
  const directories = await fetchChangedDirectories(context, overview);

  return context.database.transact(async (change) => {
    const isRestored = change.state.epoch !== epoch;
    if (isRestored) {
      await forgetPositions(context, change);
      change.setValue('epoch', epoch);
    }
    if (!sameJson(change.state.account, account)) change.setValue('account', account);
    if (!sameJson(change.state.teams, teams)) change.setValue('teams', teams);

    const removed = account.memberships.filter(
      ({ schoolId, status }) => status === 'removed' && change.state.schools[schoolId],
    );
    for (const { schoolId } of removed) await eraseSchool(change, schoolId);
    for (const [schoolId, directory] of directories) {
      change.setRow(
        'schools',
        schoolId,
        mergeDirectory(context.cipher, change.state.schools, schoolId, directory, isRestored),
      );
    }
    const hasErased = await eraseDeletedChannels(context, change, overview.deletedChannels);
    await applyConversations(context, change, overview.conversations, directories);
    return hasErased || removed.length > 0;
  });
}
