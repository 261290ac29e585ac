import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Providers } from '@/components/Providers';
import { loadAppearance } from '@/contexts/appearance';

void loadAppearance();

export default function RootLayout(): ReactNode {
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false }} />
    </Providers>
  );
}
