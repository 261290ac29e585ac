import { type ReactNode, useEffect, useState } from 'react';
import { ConversationPicker } from '@/components/ConversationPicker';
import { goBack, Section } from '@/components/design-system';
import { openChat } from '@/components/openChat';
import { useTexts } from '@/contexts/appearance';
import { useMessenger } from '@/contexts/messenger';
import { images } from '@/lib/images';
import { Selection } from '@/services/files/selection';
import { SelectionReview } from '../chat/attachments/review/SelectionReview';
import { mayDiscard, sendSelection } from '../chat/attachments/review/sendSelection';
import { takeWaitingShare, useWaitingShare } from './waitingShare';

export function ShareScreen(): ReactNode {
  const texts = useTexts().attachments;
  const { chats } = useMessenger();
  const [selection] = useState(() => new Selection(images));
  const [caption, setCaption] = useState({ text: '', typed: false });

  useEffect(() => {
    function take(): void {
      const share = takeWaitingShare();
      if (!share) return;
      selection.add(share.files);
      setCaption(({ text, typed }) => ({ text: [text, share.text].filter(Boolean).join('\n'), typed }));
    }
    take();
    const stopTaking = useWaitingShare.subscribe(take);
    return () => {
      stopTaking();
      selection.discard();
    };
  }, [selection]);

  async function send(conversationId: string): Promise<void> {
    if (await sendSelection(chats, conversationId, selection, { text: caption.text }))
      openChat(conversationId);
  }

  async function back(): Promise<void> {
    if (await mayDiscard(selection, caption.typed)) goBack();
  }

  return (
    <ConversationPicker title={texts.shareTitle} onBack={back} onSend={send}>
      <Section padded>
        <SelectionReview
          selection={selection}
          caption={caption.text}
          onCaption={(text) => setCaption({ text, typed: true })}
        />
      </Section>
    </ConversationPicker>
  );
}
