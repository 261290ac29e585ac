import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DetailsScreen } from '@/screens/chat/DetailsScreen';

export default function DetailsRoute(): ReactNode {
  return <DetailsScreen conversationId={useLocalSearchParams<{ id: string }>().id} />;
}
