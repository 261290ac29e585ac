import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SharedFilesScreen } from '@/screens/chat/attachments/SharedFilesScreen';

export default function SharedFilesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SharedFilesScreen key={id} conversationId={id} />;
}
