import { router } from 'expo-router';

/** Shows a conversation, at a message's index if given, with only Home behind it. */
export function openChat(conversationId: string, at?: number): void {
  router.dismissTo('/');
  router.push({ pathname: '/chat/[id]', params: { id: conversationId, ...(at !== undefined && { at }) } });
}
