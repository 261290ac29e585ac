import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Banner, EmptyState, goBack, Row, Screen, Section, TopBar } from '@/components/design-system';
import { ListStatus } from '@/components/ListStatus';
import { useTexts } from '@/contexts/appearance';
import { useMessenger, useSchool } from '@/contexts/messenger';
import { attempt } from '@/contexts/useAction';
import type { Team } from '@/types/conversations';
import { Channels } from './Channels';
import { Members } from './Members';
import { useTeamActions } from './useTeamActions';
import { useTeams } from './useTeams';

function TeamDetails({ team }: { team: Team }): ReactNode {
  const { teams } = useTexts();
  const { userId } = useMessenger();
  const { leave } = useTeamActions(team);
  const isMember = team.memberIds.includes(userId);
  const canManage = useSchool().role === 'admin' || team.ownerIds.includes(userId);
  return (
    <>
      {team.ownerIds.length === 0 && <Banner tone="warning" message={teams.noOwnerNote} />}
      {!isMember && <Banner message={teams.outsiderNote} />}
      <Channels team={team} canManage={canManage} canRead={isMember} />
      <Members team={team} canManage={canManage} />
      {isMember && (
        <Section>
          <Row icon={LogOut} tone="danger" title={teams.leave} onPress={() => attempt(leave())} />
        </Section>
      )}
    </>
  );
}

export function TeamScreen({ teamId }: { teamId: string }): ReactNode {
  const { teams } = useTexts();
  const { own, others, list } = useTeams();
  const team = [...own, ...others].find(({ id }) => id === teamId);
  const subtitle = team && teams.memberCount(team.memberIds.length);
  return (
    <Screen header={<TopBar title={team?.name ?? teams.title} subtitle={subtitle} onBack={goBack} />}>
      {team ? <TeamDetails team={team} /> : <ListStatus list={list} />}
      {!team && list.isSuccess && <EmptyState icon={Users} message={teams.gone} />}
    </Screen>
  );
}
