import type { BlobStore, Platform, RecordStore } from '../ports';
import { noteVault } from '../vault/expiry';

export type PersonalStores = { records: RecordStore; attachments: BlobStore; vault: BlobStore };

const vaultOf = (userId: string): string => `${userId}-vault`;

export async function openPersonalStores(platform: Platform, userId: string): Promise<PersonalStores> {
  const [records, attachments, vault] = await Promise.all([
    platform.openRecords(userId),
    platform.openBlobs(`${userId}-attachments`),
    platform.openBlobs(vaultOf(userId)),
    noteVault(platform, vaultOf(userId), { exists: true }),
  ]);
  return { records, attachments, vault };
}

export async function erasePersonalStores(platform: Platform, userId: string): Promise<void> {
  const stores = await openPersonalStores(platform, userId);
  await Promise.all(Object.values(stores).map((store) => store.erase()));
  await noteVault(platform, vaultOf(userId), { exists: false });
}
