import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '@/types/account';
import type { SealedRecords } from './sealedRecords';
import { initialState, type LocalState } from './state';
import { STATE_PREFIX, Transaction } from './transaction';

const FORMAT = 1;

/** One person's data on this device. */
export class Database {
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(
    readonly records: SealedRecords,
    readonly store: StoreApi<LocalState>,
  ) {}

  /** Null if the database is empty and there is no account to start it with. */
  static async open(records: SealedRecords, account: Account | null): Promise<Database | null> {
    const [format, stored] = await Promise.all([records.get<number>('format'), records.list(STATE_PREFIX)]);
    if (format !== undefined && format !== FORMAT)
      throw new Error('The local data is from a newer version of the app');
    const owner = account ?? (stored.find(([key]) => key === 'account')?.[1] as Account | undefined);
    if (!owner) return null;

    const state = initialState(owner);
    for (const [key, value] of stored) {
      const [name, id] = key.split('/') as [keyof LocalState, string?];
      Object.assign(id ? (state[name] as object) : state, { [id ?? name]: value });
    }
    const database = new Database(
      records,
      createStore(() => state),
    );
    if (account) {
      await database.transact((change) => {
        change.put('format', FORMAT);
        change.setValue('account', account);
      });
    }
    return database;
  }

  get state(): LocalState {
    return this.store.getState();
  }

  /** Transactions run one at a time, so `work` must not wait for the network or for another transaction. */
  transact<Result>(work: (change: Transaction) => Result | Promise<Result>): Promise<Result> {
    if (this.closed) return Promise.reject(new Error('The local database is closed'));
    const done = this.queue.then(async () => {
      const change = new Transaction(this.records, this.state);
      const result = await work(change);
      await this.records.write(change.changes);
      this.store.setState(change.state, true);
      for (const effect of change.effects) effect();
      return result;
    });
    this.queue = done.catch(() => undefined);
    return done;
  }

  /** Finishes the transactions that are waiting, and refuses new ones. */
  async close(): Promise<void> {
    this.closed = true;
    await this.queue;
  }
}
