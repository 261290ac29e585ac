import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { themedStyles, useTheme } from '@/contexts/theme';
import { type IconShape, RoundIcon } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconShape;
  title?: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.middle}>
      <RoundIcon shape={icon} size={64} />
      {title ? (
        <Text variant="subheading" centered heading={2}>
          {title}
        </Text>
      ) : null}
      <Text variant="detail" color="textSoft" centered>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function Loading({ label }: { label?: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { common } = useTexts();
  return (
    <View style={styles.middle}>
      <ActivityIndicator size="large" color={colors.link} aria-label={label ?? common.loading} />
    </View>
  );
}

const useStyles = themedStyles(({ largeText, textScale }) => ({
  middle: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.listPane * Math.max(1, textScale),
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: largeText ? 0 : SPACE.lg,
  },
}));
