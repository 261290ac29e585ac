import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SafetyCodeScreen } from '@/screens/devices/SafetyCodeScreen';

export default function SafetyCodeRoute(): ReactNode {
  return <SafetyCodeScreen conversationId={useLocalSearchParams<{ id: string }>().id} />;
}
