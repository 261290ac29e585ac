import { useStore } from 'zustand';
import type { MessageRow } from '@/services/chats/views';
import type { OpenChat } from './useOpenChat';

/** The message with this id, while it is among the loaded rows. */
export function useRow({ window }: OpenChat, id: string | null): MessageRow | undefined {
  return useStore(window.store, ({ rows }) =>
    rows.find((row): row is MessageRow => row.key === id && row.type === 'message'),
  );
}
