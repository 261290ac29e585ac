import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { Button, EmptyState, goBack, Row, Screen, TopBar } from '@/components/design-system';
import { FormSheet } from '@/components/FormSheet';
import { ListStatus } from '@/components/ListStatus';
import { LongList } from '@/components/LongList';
import { LIMITS } from '@/constants/limits';
import { useTexts } from '@/contexts/appearance';
import { useSchool } from '@/contexts/messenger';
import { useCommand } from '@/contexts/serverLists';
import type { Team } from '@/types/conversations';
import { useTeams } from './useTeams';

const openTeam = ({ id }: Team): void => router.push({ pathname: '/teams/[id]', params: { id } });

export function TeamsScreen(): ReactNode {
  const { home, teams } = useTexts();
  const { schoolId, schoolName } = useSchool();
  const { own, others, list } = useTeams();
  const command = useCommand();
  const [creating, setCreating] = useState(false);
  const takenNames = [...own, ...others].map(({ name }) => name);

  const rowOf = (team: Team): ReactNode => (
    <Row
      key={team.id}
      icon={Users}
      title={team.name}
      subtitle={[
        teams.memberCount(team.memberIds.length),
        home.channels(team.channels.length),
        ...(team.ownerIds.length === 0 ? [teams.noOwner] : []),
      ].join(' · ')}
      chevron
      onPress={() => openTeam(team)}
    />
  );

  return (
    <Screen header={<TopBar title={teams.title} subtitle={schoolName} onBack={goBack} />}>
      <Button label={teams.newTeam} icon={Plus} onPress={() => setCreating(true)} />
      <LongList label={teams.yourTeams} items={own} renderRow={rowOf} />
      <LongList label={teams.otherTeams} items={others} renderRow={rowOf} />
      <ListStatus list={list} />
      {list.isSuccess && takenNames.length === 0 && <EmptyState icon={Users} message={teams.noTeams} />}
      {creating && (
        <FormSheet
          title={teams.newTeam}
          fields={[
            { label: teams.teamName, hint: teams.teamNameHint, maxLength: LIMITS.nameLength, takenNames },
          ]}
          submitLabel={teams.createTeam}
          onSubmit={(name) => command('createTeam', { schoolId, name }).then(openTeam)}
          onClose={() => setCreating(false)}
        />
      )}
    </Screen>
  );
}
