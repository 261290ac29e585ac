import type { ReactNode } from 'react';
import { Loading } from '@/components/design-system';
import { useSession } from '@/contexts/session';
import { PairingScreen } from './PairingScreen';

/** Shows the watch's code until it is paired, and again once it is revoked. */
export function WatchFrame({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  if (session.phase === 'starting') return <Loading />;
  if (session.phase === 'ready') return children;
  return <PairingScreen wasPaired={session.phase === 'signedOut' && session.ending !== null} />;
}
