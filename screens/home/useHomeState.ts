import { createStore, type StoreApi, useStore } from 'zustand';
import { useMessenger } from '@/contexts/messenger';
import type { Messenger } from '@/services/messenger';

type Held = StoreApi<Record<string, unknown>>;

/** By session, so that nothing reaches the next person who signs in. */
const stores = new WeakMap<Messenger, Held>();

function storeOf(messenger: Messenger): Held {
  const store = stores.get(messenger) ?? createStore(() => ({}));
  stores.set(messenger, store);
  return store;
}

/** Like `useState`, but it outlasts Home's move between its tab and the side pane, as when a tablet turns. */
export function useHomeState<Value>(key: string, initial: Value): [Value, (value: Value) => void] {
  const store = storeOf(useMessenger());
  const value = useStore(store, (held) => (held[key] ?? initial) as Value);
  return [value, (next) => store.setState({ [key]: next })];
}
