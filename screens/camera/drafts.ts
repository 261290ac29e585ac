import type { Size } from '@/services/images/geometry';
import type { Edits } from '@/services/redaction/edits';
import type { VaultPhoto } from '@/services/vault/photos';
import type { Vault } from '@/services/vault/vault';

/** A photo that is not yet redacted, from the vault or from a picker. */
export type Draft = {
  id: string;
  size: Size;
  takenAt?: number;
  edits: Edits;
  read(part: 'original' | 'thumbnail'): Promise<Uint8Array>;
  keep?(edits: Edits): Promise<void>;
};

export function draftOf(vault: Vault, photo: VaultPhoto): Draft {
  const { id, width, height, takenAt, edits } = photo;
  return {
    id,
    size: { width, height },
    takenAt,
    edits,
    read: (part) => vault.read(photo, part),
    keep: (changed) => vault.keepEdits(id, changed),
  };
}
