import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, Sheet, Text } from '@/components/design-system';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { useChat, useLocalState, useMessenger } from '@/contexts/messenger';
import { themedStyles } from '@/contexts/theme';
import { attempt } from '@/contexts/useAction';
import { afterPress, choiceOf } from '@/services/chats/polls';
import type { PollView } from '@/services/chats/views';
import { PollOption, type Tally, TallyBar } from './PollOption';
import { useClosed } from './useClosed';

type PollCardProps = { conversationId: string; messageId: string; poll: PollView; onLongPress?(): void };

export function PollCard({ conversationId, messageId, poll, onLongPress }: PollCardProps): ReactNode {
  const styles = useStyles();
  const { dates, polls } = useTexts();
  const { chats, userId } = useMessenger();
  const chat = useChat(conversationId);
  const people = useLocalState(({ schools }) => schools[chat?.schoolId ?? '']?.people);
  const [resultsOpen, setResultsOpen] = useState(false);
  const closed = useClosed(poll.closesAt) || poll.late;
  const outside = chat?.hindrance === 'notMember' || chat?.hindrance === 'colleagueLeft';

  const voterCount = new Set(poll.voters.flat()).size;
  const tallies = poll.options.map((option, index): Tally => {
    const names = (poll.voters[index] ?? []).map((id) => people?.[id]?.displayName ?? '');
    return { option, names, share: names.length / Math.max(1, voterCount) };
  });
  const choice = choiceOf(poll, userId);
  const terms = [
    !closed && (poll.multiple ? polls.chooseAny : polls.chooseOne),
    poll.closesAt !== null && polls[closed ? 'closed' : 'closes'](dates.moment(poll.closesAt)),
  ];
  const caveat = poll.late ? polls.late : poll.unsent && polls.unsent;

  return (
    <View role="group" aria-label={poll.question} style={styles.card}>
      <View style={styles.inset}>
        <Text strong>{poll.question}</Text>
        <Text variant="caption" color="textSoft">
          {terms.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {tallies.map((tally, index) => (
        <PollOption
          key={index}
          tally={tally}
          multiple={poll.multiple}
          marked={choice.includes(index)}
          closed={closed || outside}
          onPress={() => attempt(chats.vote(conversationId, messageId, afterPress(poll, choice, index)))}
          onLongPress={onLongPress}
        />
      ))}
      {caveat ? (
        <Text variant="caption" color="warning" style={styles.inset}>
          {caveat}
        </Text>
      ) : null}
      <View style={styles.foot}>
        <Text variant="caption" color="textSoft" style={styles.inset}>
          {polls.voted(voterCount)}
        </Text>
        <Button label={polls.results} kind="quiet" onPress={() => setResultsOpen(true)} />
      </View>
      <Sheet open={resultsOpen} title={polls.results} onClose={() => setResultsOpen(false)}>
        <Text strong>{poll.question}</Text>
        {tallies.map((tally, index) => (
          <View key={index} accessible>
            <TallyBar tally={tally} names={tally.names.join(', ')} />
          </View>
        ))}
        <Text variant="detail" color="textSoft">
          {polls.voted(voterCount)}
        </Text>
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles(({ colors, largeText, textScale }) => ({
  card: {
    width: 300 * Math.max(1, textScale),
    maxWidth: '100%',
    padding: largeText ? SPACE.xs : SPACE.sm,
    paddingBottom: 0,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  inset: { padding: SPACE.xs },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
}));
