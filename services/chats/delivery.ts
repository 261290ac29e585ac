import type { Member } from '@/types/conversations';
import type { MessageItem } from '../log/items';
import { attachmentsOf, type OutboxItem } from '../outbox/items';
import { canSendAhead } from '../outbox/queue';
import type { LocalState } from '../storage/state';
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

/** Behind plain texts that are on their way, there is nothing to gain by passing. */
export const holdsUp = (item: OutboxItem): boolean => !!item.failure || attachmentsOf(item).length > 0;

/** `obstacle` is the first item of its queue that holds others up. */
export function deliveryOf(state: LocalState, item: OutboxItem, obstacle: OutboxItem | undefined): Delivery {
  return {
    state: item.failure ? 'failed' : 'queued',
    outboxId: item.id,
    canSendAhead: !!obstacle && obstacle.order < item.order && canSendAhead(state, item),
  };
}
