import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, type Tone, TYPE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { decorativeText } from '@/lib/decoration';
import { initials } from '@/utils/initials';
import { Text } from './Text';

const TONES: Tone[] = ['link', 'accent', 'success', 'warning'];
const LETTER_SHARE = 0.38;

function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, character) => total + character.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'link';
}

/** Decoration: the name is always written beside it. */
export function Avatar({ name, size = SIZE.avatar }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  const tone = toneOf(name);
  // The letters fill the circle alike at every text size.
  const fontSize = size * LETTER_SHARE;
  return (
    <View
      aria-hidden
      style={[styles.round, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Text
        strong
        color={tone}
        style={{ fontSize, lineHeight: fontSize * TYPE.body.leading }}
        {...decorativeText(initials(name))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
