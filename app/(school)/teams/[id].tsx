import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TeamScreen } from '@/screens/teams/TeamScreen';

export default function TeamRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TeamScreen key={id} teamId={id} />;
}
