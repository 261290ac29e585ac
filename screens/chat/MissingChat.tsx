import { router } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { Button, EmptyState, goBack, Loading, Screen, TopBar } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useConnection } from '@/contexts/messenger';

/** For an address that names no conversation on this device. The first sync may still bring it. */
export function MissingChat(): ReactNode {
  const { chat } = useTexts();
  const { status, caughtUp } = useConnection();
  return (
    <Screen header={<TopBar title={chat.messages} onBack={goBack} />}>
      {caughtUp || status === 'offline' ? (
        <EmptyState icon={MessageCircleOff} message={chat.missing}>
          <Button label={chat.home} kind="secondary" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
