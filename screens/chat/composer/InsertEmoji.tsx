import Smile from 'lucide-react-native/icons/smile';
import { type ReactNode, type RefObject, useState } from 'react';
import { IconButton } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useLayout } from '@/contexts/theme';
import { EmojiSheet } from '../emoji/EmojiSheet';
import type { OpenChat } from '../useOpenChat';

export type Selection = { start: number; end: number };

/** For a desk, whose keyboard has no emoji. */
export function InsertEmoji({
  chat,
  selection,
}: {
  chat: OpenChat;
  selection: RefObject<Selection | null>;
}): ReactNode {
  const { title } = useTexts().chat.emoji;
  const { wide } = useLayout();
  const [open, setOpen] = useState(false);

  function insert(emoji: string): void {
    const { text } = chat.composition.store.getState();
    const { start, end } = selection.current ?? { start: text.length, end: text.length };
    chat.composition.type(text.slice(0, start) + emoji + text.slice(end));
    setOpen(false);
  }

  return (
    <>
      {wide && <IconButton label={title} icon={Smile} onPress={() => setOpen(true)} />}
      <EmojiSheet open={open} onPick={insert} onClose={() => setOpen(false)} onClosed={chat.focusField} />
    </>
  );
}
