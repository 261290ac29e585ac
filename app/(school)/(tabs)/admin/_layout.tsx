import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenStack } from '@/components/ScreenStack';
import { useIsAdmin } from '@/contexts/messenger';

export const unstable_settings = { anchor: 'index' };

export default function AdminLayout(): ReactNode {
  return useIsAdmin() ? <ScreenStack /> : <Redirect href="/" />;
}
