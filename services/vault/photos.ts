import type { FileSeal } from '@/types/content';
import type { Size } from '../images/geometry';
import type { Edits } from '../redaction/edits';
import type { LocalState } from '../storage/state';

export const RETENTION_DAYS = [1, 7, 30, 90] as const;

/** A class photo as it was taken. Its edits are painted in only when it is shared. */
export type VaultPhoto = Size & {
  id: string;
  schoolId: string;
  takenAt: number;
  expiresAt: number;
  original: FileSeal;
  thumbnail: FileSeal;
  edits: Edits;
};

/** Newest first. An expired photo is never listed, even before it has been erased. */
export function photosOf(vault: LocalState['vault'], schoolId: string, now = Date.now()): VaultPhoto[] {
  return Object.values(vault)
    .filter((photo) => photo.schoolId === schoolId && photo.expiresAt > now)
    .sort((one, other) => other.takenAt - one.takenAt);
}

/** How many photos signing out would erase. */
export const photoCount = ({ vault }: LocalState): number => Object.keys(vault).length;
