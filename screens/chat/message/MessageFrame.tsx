import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import type { MessageFrameProps } from './frameProps';

/** One stop for the screen reader, with an action for each part. Activating it opens the menu. */
export function MessageFrame({
  label,
  actions,
  onMenu,
  onTap,
  style,
  ref,
  children,
}: MessageFrameProps): ReactNode {
  const { menu } = useTexts().chat.actions;
  const named = actions.map((action, index) => ({ ...action, name: `action-${index}` }));
  const all = onMenu
    ? [
        { name: 'activate', label: undefined, run: onMenu },
        { name: 'menu', label: menu, run: onMenu },
        ...named,
      ]
    : named;
  return (
    <Tap
      ref={ref}
      role="article"
      label={label}
      onPress={onTap}
      onLongPress={onMenu}
      accessibilityActions={all.map((action) => ({ name: action.name, label: action.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        all.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      style={style}
    >
      <View aria-hidden>{children}</View>
    </Tap>
  );
}
