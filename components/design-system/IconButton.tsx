import type { ReactNode } from 'react';
import { type ColorName, RADIUS, SIZE } from '@/constants/theme';
import { themedStyles } from '@/contexts/theme';
import { Icon, type IconShape } from './Icon';
import { Tap, type TapProps } from './Tap';

const INK = { plain: 'textSoft', tinted: 'link', filled: 'onFill' } satisfies Record<string, ColorName>;

type IconButtonProps = Omit<TapProps, 'children'> & {
  icon: IconShape;
  kind?: keyof typeof INK;
  color?: ColorName;
};

export function IconButton({ icon, kind = 'plain', color, style, ...rest }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap {...rest} style={[styles.button, styles[kind], style]}>
      <Icon shape={icon} color={color ?? INK[kind]} />
    </Tap>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => {
  const size = largeText ? SIZE.control : SIZE.target;
  return {
    button: {
      width: size,
      height: size,
      borderRadius: RADIUS.round,
      alignItems: 'center',
      justifyContent: 'center',
    },
    plain: {},
    tinted: { backgroundColor: colors.linkShade },
    filled: { backgroundColor: colors.fill },
  };
});
