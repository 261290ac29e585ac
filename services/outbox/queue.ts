import type { Context } from '../context';
import { isInUse } from '../people/knownDevices';
import type { KnownConversation, LocalState } from '../storage/state';
import type { Transaction } from '../storage/transaction';
import type { Action, OutboxItem } from './items';

export function queueOf({ outbox }: Pick<LocalState, 'outbox'>, conversationId: string): OutboxItem[] {
  return Object.values(outbox)
    .filter((item) => item.conversationId === conversationId)
    .sort((one, other) => one.order - other.order);
}

export function enqueue(
  { cipher }: Context,
  change: Transaction,
  conversationId: string,
  action: Action,
): string {
  const id = cipher.randomText(16);
  const order = (queueOf(change.state, conversationId).at(-1)?.order ?? 0) + 1;
  change.setRow('outbox', id, {
    ...action,
    id,
    conversationId,
    order,
    createdAt: Date.now(),
    tries: 0,
    failure: null,
  });
  return id;
}

export function updateItem(change: Transaction, id: string, update: (item: OutboxItem) => OutboxItem): void {
  const item = change.state.outbox[id];
  if (item) change.setRow('outbox', id, update(item));
}

/** Nothing may pass the message that it is aimed at or answers. */
export function canSendAhead(queue: OutboxItem[], item: OutboxItem): boolean {
  const target = item.kind === 'message' ? item.body.replyTo : item.target;
  return queue[0] !== item && !queue.some(({ id }) => id === target);
}

/** Why nothing can be sent here now. Only `noDevice` passes by waiting. */
export type Hindrance = 'noDevice' | 'colleagueLeft' | 'notMember';

export function hindranceIn(state: LocalState, conversation: KnownConversation): Hindrance | null {
  if (conversation.type === 'channel') return conversation.listed ? null : 'notMember';
  const other = conversation.members.find(({ userId }) => userId !== state.account.userId);
  const colleague = other && state.schools[conversation.schoolId]?.people[other.userId];
  if (!other?.active || colleague?.status !== 'active') return 'colleagueLeft';
  return colleague.devices.some(isInUse) ? null : 'noDevice';
}
