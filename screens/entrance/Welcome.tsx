import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconShape, RoundIcon, Screen, ScreenTitle, Text } from '@/components/design-system';
import { SPACE, type Tone } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { useTheme } from '@/contexts/theme';

type WelcomeProps = { icon: IconShape; tone?: Tone; title: string; lead?: string; children?: ReactNode };

/** The page of every step before Home. A new title makes it a new page, which takes the focus. */
export function Welcome({ icon, tone, title, lead, children }: WelcomeProps): ReactNode {
  const { common } = useTexts();
  const { largeText } = useTheme();
  return (
    <Screen centered>
      <View style={styles.opening}>
        <RoundIcon shape={icon} tone={tone} size={largeText ? 64 : 120} />
        {!largeText && (
          <Text variant="section" color="link" centered style={styles.appName}>
            {common.appName}
          </Text>
        )}
        <ScreenTitle key={title} centered>
          {title}
        </ScreenTitle>
        {lead ? (
          <Text color="textSoft" centered>
            {lead}
          </Text>
        ) : null}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  opening: { alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.lg },
  appName: { marginTop: SPACE.sm, marginBottom: -SPACE.sm },
});
