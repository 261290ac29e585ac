import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useLayout } from '@/contexts/theme';
import { HomeScreen } from './HomeScreen';

/** On a wide screen the frame shows the list, and this is the place of the conversation. */
export function HomeTab(): ReactNode {
  const { home } = useTexts();
  return useLayout().wide ? <EmptyState icon={MessagesSquare} message={home.choose} /> : <HomeScreen />;
}
