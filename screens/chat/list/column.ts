import type { ViewStyle } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Theme } from '@/contexts/theme';

const WIDEST = 860;

/** The width that the lines and the composer share. */
export const column = ({ largeText, textScale }: Theme): ViewStyle => ({
  width: '100%',
  maxWidth: WIDEST * Math.max(1, textScale),
  marginHorizontal: 'auto',
  paddingHorizontal: largeText ? SPACE.xs : SPACE.md,
});
