import type { RecordStore } from '@/services/ports';
import { openTable } from './browserTable';

export async function openRecords(name: string): Promise<RecordStore> {
  // Asks the browser not to clear the history when the disk runs low.
  void navigator.storage.persist();
  const table = await openTable(`records-${name}`);
  return {
    ...table,
    // IndexedDB would store a view's whole buffer.
    write: (changes) => table.write(Array.from(changes, ([key, value]) => [key, value?.slice() ?? null])),
  };
}
