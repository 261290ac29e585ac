import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MessagesScreen } from '@/screens/watch/MessagesScreen';

export default function WatchChatRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MessagesScreen key={id} conversationId={id} />;
}
