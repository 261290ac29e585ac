import { isDirectId } from '@/utils/cipher';
import { sameJson } from '@/utils/sameJson';
import type { Context } from '../context';
import type { ReaderNotice } from '../log/items';
import { Timeline } from '../log/timeline';
import type { Announced, KnownConversation } from '../storage/state';
import type { Transaction } from '../storage/transaction';

/**
 * Puts a notice in the conversation for every person and device that is new to it. It runs in the write
 * that learns of them, so nothing is ever sent to a reader who has not been announced.
 */
export async function announceReaders(
  context: Context,
  change: Transaction,
  conversation: KnownConversation,
): Promise<void> {
  const people = change.state.schools[conversation.schoolId]?.people;
  const before = change.state.announced[conversation.id];
  const announced: Announced = { ...before };
  const news: Record<ReaderNotice, string[]> = { joined: [], newDevice: [], recoveryCode: [] };

  for (const { userId, active } of conversation.members) {
    const devices = people?.[userId]?.devices;
    if (!devices) continue;
    const seen = before?.[userId];
    if (!active) {
      // Their devices read nothing here, and are announced if they come back.
      if (seen) announced[userId] = { ...seen, active };
      continue;
    }
    announced[userId] = { active, devices: devices.length };

    const isNewcomer = before && !seen?.active && userId !== context.me.userId;
    if (isNewcomer && (seen || !isDirectId(conversation.id))) news.joined.push(userId);
    const unseen = seen
      ? devices.slice(seen.devices)
      : devices.filter(({ vouched, revoked }) => !vouched && !revoked);
    for (const { id, kind, approved, approval } of unseen) {
      if (id !== context.me.deviceId)
        news[kind === 'recovery' && approved && approval ? 'recoveryCode' : 'newDevice'].push(userId);
    }
  }
  if (sameJson(before, announced)) return;

  change.setRow('announced', conversation.id, announced);
  const timeline = new Timeline(context, change, conversation.id);
  for (const [notice, userIds] of Object.entries(news) as [ReaderNotice, string[]][]) {
    if (userIds.length > 0)
      await timeline.append({ type: 'notice', notice, userIds: [...new Set(userIds)], at: Date.now() });
  }
  timeline.save();
}
