import type { ReactNode } from 'react';
import { Tap, Text } from '@/components/design-system';
import type { TapProps } from '@/components/design-system/Tap';
import { RADIUS, SIZE } from '@/constants/theme';
import { themedStyles } from '@/contexts/theme';

type EmojiButtonProps = Omit<TapProps, 'children'> & { emoji: string; chosen?: boolean };

export function EmojiButton({ emoji, chosen, style, ...rest }: EmojiButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap {...rest} style={[styles.button, chosen && styles.chosen, style]}>
      <Text aria-hidden variant="title" maxScale={2}>
        {emoji}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors, grown }) => ({
  button: {
    minWidth: grown(SIZE.target),
    minHeight: grown(SIZE.target),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  chosen: { borderWidth: 2, borderColor: colors.link, backgroundColor: colors.linkTint },
}));
