import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/contexts/theme';
import { inGroups } from '@/utils/codes';
import { Text } from './Text';

type GroupedCodeProps = { label: string; code: string; groupSize?: number };

/** A code to compare or write down. A screen reader stops at each group and spells it. */
export function GroupedCode({ label, code, groupSize }: GroupedCodeProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.code}>
      {inGroups(code, groupSize).map((group, index) => (
        <View key={index} accessible role="img" aria-label={[...group].join(' ')} style={styles.group}>
          <Text variant="heading" centered style={styles.characters}>
            {group}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACE.md,
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  group: { minWidth: '33%', maxWidth: '100%', paddingHorizontal: SPACE.xs },
  characters: { fontVariant: ['tabular-nums'], letterSpacing: largeText ? 0 : 1.5 },
}));
