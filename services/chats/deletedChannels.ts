import type { Context } from '../context';
import { enqueue, queueOf, updateItem } from '../outbox/queue';
import type { ChatMarks } from '../storage/state';
import type { Transaction } from '../storage/transaction';
import { eraseHistory } from '../sync/reset';

/** A deleted channel has no message field, so what was typed shows as a message that was not sent, to be copied. */
export function keepAsUnsent(
  context: Context,
  change: Transaction,
  id: string,
  { draft, edit }: ChatMarks = {},
): void {
  const text = [draft, edit].flatMap((typed) => typed?.text.trim() || []).join('\n');
  if (!text) return;
  // The open chat may still hold a later state of the same draft.
  for (const earlier of queueOf(change.state, id)) {
    if (earlier.wasDraft) change.setRow('outbox', earlier.id, undefined);
  }
  const itemId = enqueue(context, change, id, { kind: 'message', body: { text } });
  updateItem(change, itemId, (item) => ({ ...item, failure: 'refused', wasDraft: true }));
}

/** Leaves each channel's name and what this person had not yet sent there. Returns whether any was news. */
export async function eraseDeletedChannels(
  context: Context,
  change: Transaction,
  ids: string[],
): Promise<boolean> {
  const channels = ids
    .flatMap((id) => change.state.conversations[id] ?? [])
    .filter(({ type, deleted }) => type === 'channel' && !deleted);
  for (const channel of channels) {
    const { id } = channel;
    // A backup may have brought the channel back since an earlier draft was kept.
    for (const { wasDraft, ...item } of queueOf(change.state, id)) {
      if (wasDraft) change.setRow('outbox', item.id, item);
    }
    keepAsUnsent(context, change, id, change.state.marks[id]);
    await eraseHistory(change, id);
    change.setRow('conversations', id, {
      ...channel,
      listed: false,
      deleted: true,
      teamId: null,
      topic: null,
      members: [],
    });
    change.afterCommit(() =>
      context.timelineChanges.notify({ conversationId: id, items: [], arrived: [], erased: true }),
    );
  }
  return channels.length > 0;
}
