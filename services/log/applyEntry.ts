import { MessageBody, type Poll, ReactionBody, VoteBody, Wording } from '@/types/content';
import type { Cipher } from '@/utils/cipher';
import { openBody } from '../crypto/sealEntry';
import type { MessageItem, SignedEntry } from './items';

export type KeyLookup = (version: number) => Uint8Array | undefined;

const isLatest = (entry: SignedEntry, held: { arrival: number } | undefined): boolean =>
  entry.arrival > (held?.arrival ?? -1);

function isValidVote(poll: Poll, options: number[]): boolean {
  return (
    (poll.multiple || options.length <= 1) &&
    new Set(options).size === options.length &&
    options.every((option) => option < poll.options.length)
  );
}

function applyOpened(cipher: Cipher, item: MessageItem, entry: SignedEntry, key: Uint8Array): MessageItem {
  const { senderId, arrival } = entry;
  switch (entry.kind) {
    case 'message': {
      const body = openBody(cipher, entry, key, MessageBody);
      return body ? { ...item, status: 'readable', body } : { ...item, status: 'unreadable' };
    }
    case 'edit': {
      const edit =
        senderId === item.senderId && isLatest(entry, item.edit) && openBody(cipher, entry, key, Wording);
      return edit ? { ...item, edit: { ...edit, arrival } } : item;
    }
    case 'reaction': {
      const reaction =
        isLatest(entry, item.reactions?.[senderId]) && openBody(cipher, entry, key, ReactionBody);
      return reaction
        ? { ...item, reactions: { ...item.reactions, [senderId]: { ...reaction, arrival } } }
        : item;
    }
    case 'vote': {
      const poll = item.body?.poll;
      const vote = isLatest(entry, item.votes?.[senderId]) && openBody(cipher, entry, key, VoteBody);
      if (!poll || !vote || !isValidVote(poll, vote.options)) return item;
      if (poll.closesAt !== null && entry.sentAt >= poll.closesAt)
        return { ...item, lateVoters: [...new Set([...(item.lateVoters ?? []), senderId])] };
      return { ...item, votes: { ...item.votes, [senderId]: { ...vote, arrival } } };
    }
  }
}

/** An entry that cannot be opened yet waits inside its message, where a deletion will erase it too. */
export function applyEntry(
  cipher: Cipher,
  item: MessageItem,
  entry: SignedEntry,
  keyFor: KeyLookup,
): MessageItem {
  if (item.status !== 'readable' && item.status !== 'locked') return item;
  const key = keyFor(entry.keyVersion);
  const waitsForTarget = entry.kind !== 'message' && item.status === 'locked';
  if (!key || waitsForTarget) return { ...item, waiting: [...(item.waiting ?? []), entry] };
  return applyOpened(cipher, item, entry, key);
}

export function applyWaiting(
  cipher: Cipher,
  { waiting = [], ...item }: MessageItem,
  keyFor: KeyLookup,
): MessageItem {
  return waiting.reduce<MessageItem>((result, entry) => applyEntry(cipher, result, entry, keyFor), item);
}

export function deleted({
  type,
  index,
  id,
  position,
  sentAt,
  senderId,
  senderDeviceId,
}: MessageItem): MessageItem {
  return { type, index, id, position, sentAt, senderId, senderDeviceId, status: 'deleted' };
}
