import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChatScreen } from '@/screens/chat/ChatScreen';

export default function ChatRoute(): ReactNode {
  const { id, at = '' } = useLocalSearchParams<{ id: string; at?: string }>();
  return <ChatScreen conversationId={id} at={/^\d+$/.test(at) ? Number(at) : undefined} />;
}
