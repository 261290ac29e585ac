import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { EditorScreen } from '@/screens/camera';

export default function PhotoRoute(): ReactNode {
  return (
    <>
      {/* An iPhone would take a drag from the photo's left edge for a swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <EditorScreen />
    </>
  );
}
