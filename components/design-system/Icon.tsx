import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS, SIZE, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

export type IconShape = LucideIcon;

type IconProps = { shape: IconShape; size?: number; color?: ColorName };

/** Decoration: whatever holds it carries the name. */
export function Icon({ shape: Shape, size = 22, color = 'textSoft' }: IconProps): ReactNode {
  const { colors, grown } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={grown(size)} color={colors[color]} />
    </View>
  );
}

type RoundIconProps = { shape: IconShape; size?: number; tone?: Tone };

export function RoundIcon({ shape: Shape, size = SIZE.avatar, tone = 'link' }: RoundIconProps): ReactNode {
  const { colors } = useTheme();
  const isLarge = size > SIZE.topBar;
  const ground = isLarge && tone === 'link' ? colors.linkShade : colors[`${tone}Tint`];
  return (
    <View aria-hidden style={[styles.round, { width: size, height: size, backgroundColor: ground }]}>
      <Shape size={size / 2} color={colors[tone]} strokeWidth={isLarge ? 1.6 : 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
