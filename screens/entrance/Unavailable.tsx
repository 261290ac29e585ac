import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { Button } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { Welcome } from './Welcome';

type UnavailableProps = { schoolName: string | undefined; onSignIn(): void };

/** For someone who was removed from their only school. */
export function Unavailable({ schoolName, onSignIn }: UnavailableProps): ReactNode {
  const { unavailable } = useTexts().entrance;
  return (
    <Welcome icon={DoorClosed} tone="warning" title={unavailable.title(schoolName)} lead={unavailable.lead}>
      <Button kind="secondary" label={unavailable.signIn} onPress={onSignIn} />
    </Welcome>
  );
}
