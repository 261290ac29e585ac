import type { BlobStore, Platform, RecordStore } from '../ports';

export type PersonalStores = { records: RecordStore; attachments: BlobStore; vault: BlobStore };

export async function openPersonalStores(platform: Platform, userId: string): Promise<PersonalStores> {
  const [records, attachments, vault] = await Promise.all([
    platform.openRecords(userId),
    platform.openBlobs(`${userId}-attachments`),
    platform.openBlobs(`${userId}-vault`),
  ]);
  return { records, attachments, vault };
}

export async function erasePersonalStores(platform: Platform, userId: string): Promise<void> {
  const stores = await openPersonalStores(platform, userId);
  await Promise.all(Object.values(stores).map((store) => store.erase()));
}
