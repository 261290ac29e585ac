import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeProvider, useTheme } from '@/contexts/theme';
import { Overlays } from './design-system/Overlays';

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useTheme().dark ? 'light' : 'dark'} />;
}

/** What every screen stands on. */
export function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider>
      <ThemedStatusBar />
      <Overlays>{children}</Overlays>
    </ThemeProvider>
  );
}
