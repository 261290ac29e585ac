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

export type Tally = { option: string; names: string[]; /** Of all who voted, from 0 to 1. */ share: number };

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

/** The rest are on the results sheet. */
const NAMES_SHOWN = 3;

type PollOptionProps = {
  tally: Tally;
  multiple: boolean;
  marked: boolean;
  closed: boolean;
  onPress(): void;
  onLongPress?(): void;
};

/** A checkbox even where one choice is allowed, since a vote can be taken back and arrow keys must not cast one. */
export function PollOption({ tally, multiple, marked, closed, ...presses }: PollOptionProps): ReactNode {
  const styles = useStyles();
  const { polls } = useTexts();
  const first = tally.names.slice(0, NAMES_SHOWN).join(', ');
  const more = tally.names.length - NAMES_SHOWN;
  const names = more > 0 ? polls.andMore(first, more) : first;
  const label = [tally.option, polls.votes(tally.names.length), names].filter(Boolean).join(', ');
  const [empty, ticked] = multiple ? [Square, SquareCheck] : [Circle, CircleCheck];
  const mark = (marked || !closed) && (
    <Icon shape={marked ? ticked : empty} color={marked ? 'link' : 'outline'} />
  );
  const bar = <TallyBar tally={tally} names={names} mark={mark} />;

  // Not a disabled Tap, which would fade the results.
  return closed ? (
    <View accessible role="checkbox" aria-label={label} aria-checked={marked} aria-disabled>
      {bar}
    </View>
  ) : (
    <Tap {...presses} role="checkbox" label={label} aria-checked={marked} style={styles.target}>
      {bar}
    </Tap>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  target: { borderRadius: SPACE.sm },
  tally: { gap: SPACE.xs, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xs },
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
