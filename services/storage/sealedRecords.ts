import type { Cipher } from '@/utils/cipher';
import type { RecordChanges, RecordStore } from '../ports';

const decoder = new TextDecoder();

/** JSON values, each sealed under the storage key and bound to its own record key. */
export class SealedRecords {
  constructor(
    private readonly cipher: Cipher,
    private readonly store: RecordStore,
    private readonly storageKey: Uint8Array,
  ) {}

  async getMany<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    const found = keys.length > 0 ? await this.store.get(keys) : [];
    return keys.map((key, index) => {
      const sealed = found[index];
      if (!sealed) return undefined;
      const json = this.cipher.open(sealed, key, this.storageKey);
      if (!json) throw new Error('A local record is damaged');
      return JSON.parse(decoder.decode(json)) as Value;
    });
  }

  async get<Value>(key: string): Promise<Value | undefined> {
    return (await this.getMany<Value>([key]))[0];
  }

  keys(prefix: string): Promise<string[]> {
    return this.store.keys(prefix);
  }

  /** Sorted, with the prefix cut from each key. */
  async list<Value>(prefix: string): Promise<[string, Value][]> {
    const keys = await this.keys(prefix);
    const values = await this.getMany<Value>(keys);
    return keys.flatMap((key, index) => {
      const value = values[index];
      return value === undefined ? [] : [[key.slice(prefix.length), value]];
    });
  }

  /** Undefined removes a record. */
  async write(values: Map<string, unknown>): Promise<void> {
    if (values.size === 0) return;
    const changes: RecordChanges = new Map();
    for (const [key, value] of values) {
      changes.set(
        key,
        value === undefined ? null : this.cipher.seal(JSON.stringify(value), key, this.storageKey),
      );
    }
    await this.store.write(changes);
  }
}
