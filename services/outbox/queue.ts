import type { Context } from '../context';
import { isInUse } from '../people/knownDevices';
import type { KnownConversation, LocalState } from '../storage/state';
import type { Transaction } from '../storage/transaction';
import type { Action, OutboxItem } from './items';

const groupings = new WeakMap<LocalState, Map<string, OutboxItem[]>>();

/** By conversation, in order. A state is grouped once, however many conversations ask. */
export function queuesOf(state: LocalState): ReadonlyMap<string, readonly OutboxItem[]> {
  let queues = groupings.get(state);
  if (queues) return queues;
  groupings.set(state, (queues = new Map()));
  for (const item of Object.values(state.outbox).sort((one, other) => one.order - other.order)) {
    const queue = queues.get(item.conversationId);
    if (queue) queue.push(item);
    else queues.set(item.conversationId, [item]);
  }
  return queues;
}

export function queueOf(state: LocalState, conversationId: string): readonly OutboxItem[] {
  return queuesOf(state).get(conversationId) ?? [];
}

export function enqueue(
  { cipher }: Context,
  change: Transaction,
  conversationId: string,
  action: Action,
): string {
  // A school may be erased while a file is being sealed for it.
  if (!change.state.conversations[conversationId]) throw new Error('That conversation is gone');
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
export function canSendAhead(state: LocalState, item: OutboxItem): boolean {
  const target = item.kind === 'message' ? item.body.replyTo : item.target;
  return queueOf(state, item.conversationId)[0] !== item && !(target && state.outbox[target]);
}

/** Why nothing can be sent here now. Only `noDevice` passes by waiting. */
export type Hindrance = 'noDevice' | 'colleagueLeft' | 'notMember' | 'deleted';

export function hindranceIn(state: LocalState, conversation: KnownConversation): Hindrance | null {
  if (conversation.deleted) return 'deleted';
  if (conversation.type === 'channel') return conversation.listed ? null : 'notMember';
  const other = conversation.members.find(({ userId }) => userId !== state.account.userId);
  const colleague = other && state.schools[conversation.schoolId]?.people[other.userId];
  if (!other?.active || colleague?.status === 'removed') return 'colleagueLeft';
  return colleague?.devices.some(isInUse) ? null : 'noDevice';
}
