import { create } from 'zustand';
import { SECOND } from '@/constants/limits';
import { notifications } from '@/lib/notifications';
import type { Session } from '@/services/client';
import type { Notice } from '@/services/notifications/display';
import { LocalPushGateway, type Push } from '@/services/notifications/gateway';
import { Notifier } from '@/services/notifications/notifier';
import { sendQuickReply } from '@/services/notifications/quickReply';
import { currentTexts } from './appearance';
import { launch } from './launch';
import { useRunning } from './session';
import { useForeground } from './useForeground';

/** Less than the 15 seconds for which iOS keeps the app awake after a reply. */
const REPLY_PATIENCE = 10 * SECOND;

/** Conversation ids: the one whose screen is open, and the one whose notification waits to be followed. */
export const useAttention = create<{ open: string | null; tapped: string | null }>(() => ({
  open: null,
  tapped: null,
}));

let notifier: Notifier | undefined;

function noticeOf(conversationId: string, body: string): Notice {
  const { common, notifications: words, watch } = currentTexts();
  const replies = { label: words.reply, send: words.send, phrases: watch.phrases };
  return { conversationId, title: common.appName, body, group: words.group, replies };
}

function show({ conversationId, type, mentionsMe }: Push): Promise<void> {
  const { arrived, mentioned } = currentTexts().notifications;
  return notifications.show(
    noticeOf(conversationId, mentionsMe && type === 'channel' ? mentioned : arrived[type]),
  );
}

function follow(session: Session): void {
  notifier?.stop();
  notifier = undefined;
  if (session.phase === 'signedOut') notifications.clear().catch(() => undefined);
  if (session.phase !== 'ready') return;
  notifier = new Notifier(session.messenger, new LocalPushGateway(session.messenger), {
    isVisible: useForeground.getState,
    openConversationId: () => useAttention.getState().open,
    show,
    clear: notifications.clear,
  });
}

async function reply(conversationId: string, text: string): Promise<void> {
  await launch();
  const { session } = useRunning.getState();
  // Android shows a spinner in the notification until it is replaced or gone.
  await notifications.clear(conversationId);
  const sent =
    session.phase === 'ready' &&
    (await sendQuickReply(session.messenger, { conversationId, text }, REPLY_PATIENCE).catch(() => false));
  if (!sent) await notifications.show(noticeOf(conversationId, currentTexts().notifications.replyWaiting));
}

/** Call it as the bundle loads, since a phone may start the app with no screen. */
export function startNotifications(): void {
  notifications.listen({ onOpen: (tapped) => useAttention.setState({ tapped }), onReply: reply });
  useRunning.subscribe(({ session }, before) => session !== before.session && follow(session));
}

/** For a background run: fetches what the sleeping phone missed, and notifies of it. */
export async function fetchMissedMessages(): Promise<void> {
  await launch();
  const { session } = useRunning.getState();
  if (session.phase !== 'ready') return;
  await session.messenger.sync.now().finally(() => notifier?.settled());
}
