import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Row, Section } from '@/components/design-system';
import { FormSheet } from '@/components/FormSheet';
import { openChat } from '@/components/openChat';
import { LIMITS } from '@/constants/limits';
import { useTexts } from '@/contexts/appearance';
import { useCommand } from '@/contexts/serverLists';
import type { Team } from '@/types/conversations';

type ChannelsProps = { team: Team; canManage: boolean; canRead: boolean };

export function Channels({ team, canManage, canRead }: ChannelsProps): ReactNode {
  const { teams } = useTexts();
  const command = useCommand();
  const [adding, setAdding] = useState(false);
  const takenNames = team.channels.map(({ name }) => name);
  return (
    <>
      <Section label={teams.channels}>
        {team.channels.map(({ id, name, topic }) => (
          <Row
            key={id}
            icon={Hash}
            title={name}
            subtitle={topic}
            chevron={canRead}
            onPress={canRead ? () => openChat(id) : undefined}
          />
        ))}
        {canManage && (
          <Row icon={Plus} tone="success" title={teams.newChannel} onPress={() => setAdding(true)} />
        )}
        {!canManage && team.channels.length === 0 && <Row title={teams.noChannels} />}
      </Section>
      {adding && (
        <FormSheet
          title={teams.newChannel}
          fields={[
            { label: teams.channelName, maxLength: LIMITS.channelNameLength, takenNames },
            { label: teams.topic, hint: teams.topicHint, maxLength: LIMITS.topicLength },
          ]}
          submitLabel={teams.createChannel}
          onSubmit={(name, topic) => command('addChannel', { teamId: team.id, name, topic })}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
