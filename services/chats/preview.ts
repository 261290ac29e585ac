import { type MessageItem, wordingOf } from '../log/items';
import type { OutgoingMessage } from '../outbox/items';
import type { MessageRow, Preview } from './views';

export function previewOfBody(senderId: string, { text, poll, attachments = [] }: OutgoingMessage): Preview {
  const [first] = attachments;
  const kind = poll ? 'poll' : (first?.kind ?? 'text');
  const title = poll?.question ?? (first?.kind === 'file' ? first.name : '');
  return { senderId, kind, text: text || title, attachmentCount: attachments.length };
}

export function previewOf(item: MessageItem): Preview {
  const { senderId, body, status } = item;
  if (body) return previewOfBody(senderId, { ...body, ...wordingOf(item) });
  const kind = status === 'deleted' || status === 'locked' ? status : 'unreadable';
  return { senderId, kind, text: '', attachmentCount: 0 };
}

export function previewOfRow({ senderId, status, text, poll, attachments }: MessageRow): Preview {
  const preview = previewOfBody(senderId, { text, attachments, poll: poll ?? undefined });
  return status === 'readable' ? preview : { ...preview, kind: status };
}
