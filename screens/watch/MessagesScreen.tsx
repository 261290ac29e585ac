import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useChat, useMessenger } from '@/contexts/messenger';
import { attempt } from '@/contexts/useAction';
import { useForeground } from '@/contexts/useForeground';
import { Dial, Remark } from './Dial';
import { Offline } from './Offline';
import { Replies } from './Replies';
import { WatchMessage } from './WatchMessage';

/** What was unread when it opened, or else the last message; then whatever follows, and the ways to answer. */
export function MessagesScreen({ conversationId }: { conversationId: string }): ReactNode {
  const { common, watch } = useTexts();
  const { chats, state } = useMessenger();
  const summary = useChat(conversationId);
  const visible = useForeground();
  const [{ window, lastIndex }] = useState(() => ({
    window: chats.window(conversationId),
    lastIndex: state.getState().progress[conversationId]?.last?.index ?? 0,
  }));
  useEffect(() => window.open(), [window]);

  const { rows, firstUnread, hasNewer } = useStore(window.store);
  const shown = rows.filter(({ index }) => index === null || index >= (firstUnread ?? lastIndex));
  const seen = shown.findLast(({ index }) => index !== null)?.index ?? null;
  useEffect(() => {
    if (visible && seen !== null) window.markSeen(seen);
  }, [window, visible, seen]);

  const writable = summary && (summary.hindrance ?? 'noDevice') === 'noDevice';
  return (
    <Dial title={summary?.title ?? common.appName}>
      {summary && shown.map((row) => <WatchMessage key={row.key} row={row} chat={summary} />)}
      {hasNewer && <Button kind="quiet" label={watch.more} onPress={() => attempt(window.loadNewer())} />}
      <Offline />
      {writable ? (
        <Replies conversationId={conversationId} onSent={() => window.revealNewest()} />
      ) : (
        <Remark>{watch.cannotReply}</Remark>
      )}
      <Button kind="quiet" label={common.back} onPress={() => router.dismissTo('/watch')} />
    </Dial>
  );
}
