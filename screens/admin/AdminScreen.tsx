import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner, Button, Screen, TopBar } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useMessenger, useSchool } from '@/contexts/messenger';
import { describeFailure } from '@/contexts/useAction';
import { InviteForm } from './InviteForm';
import { PendingInvitations } from './PendingInvitations';
import { StaffList } from './StaffList';

export function AdminScreen(): ReactNode {
  const { admin, common } = useTexts();
  const { api } = useMessenger();
  const { schoolId, schoolName, directoryVersion } = useSchool();
  // The directory's version rises when someone joins, which ends their invitation.
  const { data, error, refetch } = useQuery({
    queryKey: ['invitations', schoolId, directoryVersion],
    queryFn: () => api.call('listInvitations', { schoolId }),
  });
  return (
    <Screen>
      <TopBar large title={admin.title} subtitle={schoolName} />
      <InviteForm key={schoolId} onInvited={refetch} />
      {error && (
        <Banner tone="warning" message={describeFailure(error)}>
          <Button kind="secondary" label={common.tryAgain} onPress={() => void refetch()} />
        </Banner>
      )}
      <PendingInvitations invitations={data?.invitations ?? []} onRevoked={refetch} />
      <StaffList />
    </Screen>
  );
}
