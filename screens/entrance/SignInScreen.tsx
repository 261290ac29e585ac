import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Loading } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useSession } from '@/contexts/session';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { LinkStep } from './LinkStep';
import { Unavailable } from './Unavailable';
import { useLinkToken } from './useLinkToken';

export function SignInScreen(): ReactNode {
  const { why } = useTexts().entrance;
  const session = useSession();
  const token = useLinkToken();
  const [typedEmail, setTypedEmail] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [refusedLink, setRefusedLink] = useState<{ token: string; reason: string } | null>(null);
  const [removalSeen, setRemovalSeen] = useState(false);

  if (token && token !== refusedLink?.token) {
    const refuse = (reason: string): void => {
      setRefusedLink({ token, reason });
      setSentTo(null);
    };
    return <LinkStep key={token} token={token} onRefused={refuse} />;
  }
  if (session.phase === 'starting') return <Loading />;
  if (session.phase !== 'signedOut') return <Redirect href={session.phase === 'joining' ? '/join' : '/'} />;
  if (sentTo) return <CodeStep email={sentTo} onBack={() => setSentTo(null)} />;

  const { reason, schoolName } = session.ending ?? {};
  if (reason === 'removed' && !removalSeen && !refusedLink) {
    return <Unavailable schoolName={schoolName} onSignIn={() => setRemovalSeen(true)} />;
  }
  return (
    <AddressStep
      notice={refusedLink?.reason ?? (reason && reason !== 'removed' ? why[reason] : undefined)}
      typed={typedEmail}
      onType={setTypedEmail}
      onSent={setSentTo}
    />
  );
}
