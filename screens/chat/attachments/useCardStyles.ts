import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/contexts/theme';

/** The small card inside a bubble. It brings its own ground, so it reads the same on blue and on white. */
export const useCardStyles = themedStyles(({ colors, largeText }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: largeText ? SPACE.xs : SPACE.md,
    padding: largeText ? SPACE.xs : SPACE.sm,
    borderRadius: RADIUS.small,
    backgroundColor: colors.inset,
  },
  words: { flex: 1, gap: SPACE.xs },
}));
