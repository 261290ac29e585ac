import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Button } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { Welcome } from './Welcome';

export function NotFoundScreen(): ReactNode {
  const { notFound } = useTexts().entrance;
  return (
    <Welcome icon={Signpost} title={notFound.title} lead={notFound.lead}>
      <Button label={notFound.home} onPress={() => router.replace('/')} />
    </Welcome>
  );
}
