import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { ScreenTitle, Text } from '@/components/design-system';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/contexts/theme';

const WIDEST = 280;

type DialProps = { title: string; children: ReactNode; ref?: Ref<ScrollView> };

/** A watch's screen: one scrolling column, padded so that its first and last lines clear a round edge. */
export function Dial({ title, children, ref }: DialProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={styles.column}
    >
      <ScreenTitle variant="detail" strong centered style={styles.title}>
        {title}
      </ScreenTitle>
      {children}
    </ScrollView>
  );
}

export function Remark({ children, warning }: { children: string; warning?: boolean }): ReactNode {
  return (
    <Text variant="caption" color={warning ? 'warning' : 'textSoft'} centered>
      {children}
    </Text>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.xxxl + SPACE.lg,
  },
  title: { paddingHorizontal: SPACE.xl },
}));
