import { create } from 'zustand';
import type { Share } from '@/services/files/pickedFile';

/** What was shared or dropped, until the share screen takes it. */
export const useWaitingShare = create<Share | null>(() => null);

export function takeWaitingShare(): Share | null {
  const share = useWaitingShare.getState();
  if (share) useWaitingShare.setState(null, true);
  return share;
}
