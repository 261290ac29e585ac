import { LIMITS } from '@/constants/limits';
import type { Member, Receipt } from '@/types/conversations';
import type { ReceiptEvent } from '@/types/events';
import { coalesce } from '@/utils/coalesce';
import { inBatches } from '@/utils/inBatches';
import type { Context } from '../context';
import { Timeline } from '../log/timeline';
import type { KnownConversation } from '../storage/state';
import type { Transaction } from '../storage/transaction';

export function laterReceipt(member: Member, { delivered, read }: Receipt): Member {
  return { ...member, delivered: Math.max(member.delivered, delivered), read: Math.max(member.read, read) };
}

export async function markRead(
  context: Context,
  change: Transaction,
  conversationId: string,
  position: number,
): Promise<void> {
  const timeline = new Timeline(context, change, conversationId);
  if (position <= timeline.progress.read) return;
  await timeline.readUpTo(position);
  timeline.save();
}

/** What the person has read on another device is read here too. */
export function followOwnReceipt(
  context: Context,
  change: Transaction,
  { id, members }: KnownConversation,
): Promise<void> {
  return markRead(context, change, id, members.find(({ userId }) => userId === context.me.userId)?.read ?? 0);
}

/** Tells the server how far this person is, and takes in how far the others are. */
export class Receipts {
  readonly send = coalesce(() => this.sendAhead());
  private received: ReceiptEvent[] = [];
  private readonly store = coalesce(() => this.storeReceived());

  constructor(private readonly context: Context) {}

  receive(...events: ReceiptEvent[]): Promise<void> {
    this.received.push(...events);
    return this.store();
  }

  private storeReceived(): Promise<void> {
    return this.context.database.transact(async (change) => {
      for (const event of this.received.splice(0)) {
        const held = change.state.conversations[event.conversationId];
        if (!held) continue;
        const members = held.members.map((member) =>
          member.userId === event.userId ? laterReceipt(member, event) : member,
        );
        change.setRow('conversations', held.id, { ...held, members });
        if (event.userId === this.context.me.userId)
          await followOwnReceipt(this.context, change, { ...held, members });
      }
    });
  }

  private async sendAhead(): Promise<void> {
    const { api, database, me } = this.context;
    const ahead = Object.entries(database.state.progress).flatMap(([conversationId, { delivered, read }]) => {
      const conversation = database.state.conversations[conversationId];
      const told = conversation?.listed && conversation.members.find(({ userId }) => userId === me.userId);
      return told && (delivered > told.delivered || read > told.read)
        ? [{ conversationId, delivered, read }]
        : [];
    });
    for (const receipts of inBatches(ahead, LIMITS.batchItems)) {
      await api.call('putReceipts', { receipts });
      await this.receive(...receipts.map((receipt) => ({ ...receipt, userId: me.userId })));
    }
  }
}
