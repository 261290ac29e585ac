import type { ReactNode } from 'react';
import { useTexts } from '@/contexts/appearance';
import { useConnection } from '@/contexts/messenger';
import { Remark } from './Dial';

export function Offline(): ReactNode {
  const { watch } = useTexts();
  return useConnection().status === 'offline' ? <Remark warning>{watch.offline}</Remark> : null;
}
