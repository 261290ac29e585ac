import { sql } from 'drizzle-orm';
import type { ReceiptEvent } from '@/types/events';
import { rows } from '../../database/database';
import { NEWEST_CHANGE } from '../../roster/roster';
import type { Handlers } from '../handlers';

export const receiptHandlers: Handlers<'putReceipts'> = {
  async putReceipts({ receipts }, { userId, deviceId }, { db, realtime }) {
    // Rows are locked in order, since two of a person's devices may report at once.
    const moved = await rows<ReceiptEvent & { asOf: number }>(
      db,
      sql`with reported as (
          select c.id, least(c.head, max(greatest(given.delivered, given.read))) as delivered,
            least(c.head, max(given.read)) as read
          from json_to_recordset(${JSON.stringify(receipts)}) as given ("conversationId" text, delivered int, read int)
          join conversations c on c.id = given."conversationId" group by c.id
        ), ahead as (
          select reported.* from reported join conversation_members member on member.conversation_id = reported.id
          where member.user_id = ${userId} and member.active
            and (reported.delivered > member.delivered or reported.read > member.read)
          order by reported.id for no key update of member
        )
        update conversation_members member
        set delivered = greatest(member.delivered, ahead.delivered), read = greatest(member.read, ahead.read)
        from ahead where member.conversation_id = ahead.id and member.user_id = ${userId}
        returning conversation_id as "conversationId", user_id as "userId", member.delivered, member.read,
          ${NEWEST_CHANGE} as "asOf"`,
    );
    for (const { asOf, ...event } of moved)
      realtime.emit({ name: 'receipt:update', event, asOf, fromDevice: deviceId });
    return {};
  },
};
