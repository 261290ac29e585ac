import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row, Section, SectionLabel } from '@/components/design-system';
import { SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import type { ChatSummary } from '@/services/chats/summaries';
import type { Team } from '@/types/conversations';
import { ChatListRow } from './ChatListRow';
import { useHomeState } from './useHomeState';

type Listed = { chats: ChatSummary[]; openId: string | undefined };

function TeamCard({ team, chats, openId }: Listed & { team: Team }): ReactNode {
  const { common, home, teams } = useTexts();
  const [expanded, setExpanded] = useHomeState(`expanded ${team.id}`, true);
  const channels = chats.filter(({ teamId }) => teamId === team.id);
  const unread = channels.reduce((sum, chat) => sum + (chat.unread || Number(chat.markedUnread)), 0);
  const subtitle = home.channels(channels.length);
  return (
    <Section>
      <Row
        icon={Users}
        tone="accent"
        title={team.name}
        subtitle={subtitle}
        label={[team.name, subtitle, unread > 0 && common.unread(unread)].filter(Boolean).join(', ')}
        count={expanded ? 0 : unread}
        mark={<Icon shape={expanded ? ChevronUp : ChevronDown} size={20} />}
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        action={
          <IconButton
            label={teams.manage(team.name)}
            icon={UserCog}
            onPress={() => router.push(`/teams/${team.id}`)}
          />
        }
        style={styles.team}
      />
      {expanded &&
        channels.map((chat) => <ChatListRow key={chat.id} chat={chat} isOpen={chat.id === openId} />)}
    </Section>
  );
}

export function TeamList({ teams, ...listed }: Listed & { teams: Team[] }): ReactNode {
  const { home } = useTexts();
  if (teams.length === 0) return null;
  return (
    <View style={styles.teams}>
      <SectionLabel>{home.teams}</SectionLabel>
      {teams.map((team) => (
        <TeamCard key={team.id} team={team} {...listed} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ teams: { gap: SPACE.sm }, team: { paddingHorizontal: SPACE.md } });
