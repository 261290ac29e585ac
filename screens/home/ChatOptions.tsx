import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';
import { Row, Sheet } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useMessenger } from '@/contexts/messenger';
import { attempt } from '@/contexts/useAction';
import type { ChatSummary } from '@/services/chats/summaries';
import type { ChatMarks } from '@/services/storage/state';

type ChatOptionsProps = { chat: ChatSummary; open: boolean; onClose(): void };

export function ChatOptions({ chat, open, onClose }: ChatOptionsProps): ReactNode {
  const texts = useTexts().home.row;
  const { chats } = useMessenger();
  const { id, title, pinned, markedUnread, unread } = chat;

  function mark(marks: ChatMarks): void {
    onClose();
    attempt(chats.mark(id, marks));
  }

  return (
    <Sheet open={open} title={title} onClose={onClose} flush>
      <Row
        icon={pinned ? PinOff : Pin}
        title={pinned ? texts.unpin : texts.pin}
        onPress={() => mark({ pinned: !pinned })}
      />
      {unread === 0 && (
        <Row
          icon={markedUnread ? MailOpen : Mail}
          title={markedUnread ? texts.markRead : texts.markUnread}
          onPress={() => mark({ markedUnread: !markedUnread })}
        />
      )}
    </Sheet>
  );
}
