import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/design-system';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { themedStyles } from '@/contexts/theme';
import type { Tally } from './describePoll';

/** An option's bar, with its count and its voters in words. */
export function TallyBar({
  tally,
  names,
  mark,
}: {
  tally: Tally;
  names: string;
  mark?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { polls } = useTexts();
  return (
    <View style={styles.tally}>
      <View style={styles.heading}>
        {mark}
        <Text style={styles.option}>{tally.option}</Text>
        <Text variant="detail" strong>
          {polls.votes(tally.names.length)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${tally.share * 100}%` }]} />
      </View>
      {names ? (
        <Text variant="caption" color="textSoft">
          {names}
        </Text>
      ) : null}
    </View>
  );
}

type PollOptionProps = { tally: Tally; multiple: boolean; open: boolean; onLongPress?(): void };

/** A checkbox even where one choice is allowed, since a vote can be taken back and arrow keys must not cast one. */
export function PollOption({ tally, multiple, open, onLongPress }: PollOptionProps): ReactNode {
  const styles = useStyles();
  const { marked, spoken, someNames, press } = tally;
  const [empty, ticked] = multiple ? [Square, SquareCheck] : [Circle, CircleCheck];
  const mark = (marked || open) && (
    <Icon shape={marked ? ticked : empty} color={marked ? 'link' : 'outline'} />
  );
  const bar = <TallyBar tally={tally} names={someNames} mark={mark} />;

  // Once closed, it is not a disabled Tap, which would fade the results.
  return open ? (
    <Tap
      role="checkbox"
      label={spoken}
      aria-checked={marked}
      onPress={press}
      onLongPress={onLongPress}
      style={styles.target}
    >
      {bar}
    </Tap>
  ) : (
    <View role="checkbox" aria-label={spoken} aria-checked={marked} aria-disabled>
      {bar}
    </View>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  target: { marginHorizontal: -SPACE.xs, paddingHorizontal: SPACE.xs, borderRadius: SPACE.sm },
  tally: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: largeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  option: largeText ? { flexGrow: 1 } : { flex: 1 },
  track: { height: SPACE.sm, borderRadius: RADIUS.round, backgroundColor: colors.inset, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.link },
}));
