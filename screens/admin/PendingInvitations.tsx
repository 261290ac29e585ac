import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Button, Row } from '@/components/design-system';
import { LongList } from '@/components/LongList';
import { useTexts } from '@/contexts/appearance';
import { useMessenger, useSchool } from '@/contexts/messenger';
import { attempt } from '@/contexts/useAction';
import type { Invitation } from '@/types/admin';

type PendingInvitationsProps = { invitations: Invitation[]; onRevoked(): void };

export function PendingInvitations({ invitations, onRevoked }: PendingInvitationsProps): ReactNode {
  const {
    admin: { pending: texts },
    dates,
  } = useTexts();
  const { api } = useMessenger();
  const { schoolId } = useSchool();
  const revoke = (invitationId: string): void =>
    attempt(api.call('revokeInvitation', { schoolId, invitationId }).then(() => onRevoked()));
  return (
    <LongList
      label={texts.title}
      items={invitations.filter(({ status }) => status === 'pending')}
      renderRow={({ id, email, mail, expiresAt }) => (
        <Row
          key={id}
          icon={Mail}
          tone={mail === 'failed' ? 'warning' : 'link'}
          title={email}
          subtitle={mail === 'failed' ? texts.mailFailed : texts.until(dates.date(expiresAt))}
          action={
            <Button
              kind="quiet"
              label={texts.revokeOf(email)}
              shortLabel={texts.revoke}
              onPress={() => revoke(id)}
            />
          }
        />
      )}
    />
  );
}
