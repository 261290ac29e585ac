import { LIMITS } from '@/constants/limits';
import type { Messenger } from '../messenger';
import { queueOf } from '../outbox/queue';

/**
 * Sends a reply that was written in a notification, with the app out of sight. False if it has not left
 * within `patienceMs`; it then waits in the outbox like any other message.
 */
export async function sendQuickReply(
  { chats, state }: Messenger,
  reply: { conversationId: string; text: string },
  patienceMs: number,
): Promise<boolean> {
  const { conversationId, text } = reply;
  if (!state.getState().conversations[conversationId] || text.length > LIMITS.textLength) return false;
  await chats.send(conversationId, { text: text.trim() });

  return new Promise((resolve) => {
    const finish = (sent: boolean): void => {
      clearTimeout(timer);
      stop();
      resolve(sent);
    };
    const check = (): void => {
      if (queueOf(state.getState(), conversationId).length === 0) finish(true);
    };
    const timer = setTimeout(() => finish(false), patienceMs);
    const stop = state.subscribe(check);
    check();
  });
}
