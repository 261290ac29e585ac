import { type ReactNode, useState } from 'react';
import { PlainImage } from '@/components/PlainImage';
import { useMessenger } from '@/contexts/messenger';
import { useLoaded } from '@/contexts/useLoaded';
import type { VaultPhoto } from '@/services/vault/photos';

/** Fills its parent. Give it the photo's id as its key. */
export function Thumbnail({ photo }: { photo: VaultPhoto }): ReactNode {
  const { vault } = useMessenger();
  const [load] = useState(() => () => vault.read(photo, 'thumbnail'));
  const { value: bytes } = useLoaded(load);
  return bytes ? <PlainImage bytes={bytes} /> : null;
}
