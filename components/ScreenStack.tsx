import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';

/** A stack whose screens draw their own top bars. */
export function ScreenStack(): ReactNode {
  const { colors } = useTheme();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />;
}
