import type { Member } from '@/types/conversations';
import type { MessageItem } from '../log/items';
import { attachmentsOf, type OutboxItem } from '../outbox/items';
import { canSendAhead } from '../outbox/queue';
import type { Delivery } from './views';

/** Counts those who were members when the message was sent and still are. */
export function ticksFor({ position, senderId }: MessageItem, members: Member[]): Delivery {
  const at = position ?? Infinity;
  const readers = members.filter(({ userId, active, since }) => userId !== senderId && active && since < at);
  const readBy = readers.filter(({ read }) => read >= at).length;
  const reachedAll = readers.length > 0 && readers.every(({ delivered }) => delivered >= at);
  const state = !reachedAll ? 'sent' : readBy === readers.length ? 'read' : 'delivered';
  return { state, readBy, readers: readers.length };
}

export function deliveryOf(item: OutboxItem, queue: OutboxItem[]): Delivery {
  // Behind plain texts that are on their way, there is nothing to gain by passing.
  const heldUp = queue.some(
    (other) => other.order < item.order && (other.failure || attachmentsOf(other).length > 0),
  );
  return {
    state: item.failure ? 'failed' : 'queued',
    outboxId: item.id,
    canSendAhead: heldUp && canSendAhead(queue, item),
  };
}
