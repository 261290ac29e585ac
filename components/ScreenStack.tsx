import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';

/** A stack whose screens draw their own top bars. */
export function ScreenStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // Else iOS 26 takes any drag to the right, such as a box in the editor, for Back.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.page },
      }}
    />
  );
}
