import { SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Providers } from '@/components/Providers';
import { ScreenStack } from '@/components/ScreenStack';
import { launch, useLaunch } from '@/contexts/launch';
import { keepOfflineCopy } from '@/lib/offlineCopy';
import { Broken, LaunchScreen } from '@/screens/entrance/LaunchScreen';

void SplashScreen.preventAutoHideAsync();
void launch().then(keepOfflineCopy);

export function ErrorBoundary(): ReactNode {
  return (
    <Providers>
      <Broken />
    </Providers>
  );
}

export default function RootLayout(): ReactNode {
  const { stage } = useLaunch();
  useEffect(() => {
    if (stage !== 'loading') void SplashScreen.hideAsync();
  }, [stage]);
  return <Providers>{stage === 'running' ? <ScreenStack /> : <LaunchScreen />}</Providers>;
}
