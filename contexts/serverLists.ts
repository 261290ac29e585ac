import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Messenger } from '@/services/messenger';
import type { RouteName, RouteOutput, RouteRequest } from '@/types/routes';
import { useMessenger } from './messenger';

type ListName = 'listTeams' | 'listInvitations' | 'listGroup';

/** One for each sign-in, so that nobody sees the lists of whoever used the device before. */
const caches = new WeakMap<Messenger, QueryClient>();

function cacheOf(messenger: Messenger): QueryClient {
  const held = caches.get(messenger);
  if (held) return held;
  const cache = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
  });
  caches.set(messenger, cache);
  const refresh = (): void => void cache.invalidateQueries();
  messenger.state.subscribe((state, before) => {
    if (state.account.memberships !== before.account.memberships || state.teams !== before.teams) refresh();
  });
  messenger.sync.connection.subscribe(({ status }) => status === 'online' && refresh());
  return cache;
}

/** A school's list that the device does not keep. It is fetched again when the school's people or teams change. */
export function useServerList<Name extends ListName>(
  name: Name,
  schoolId: string,
  refetchInterval?: (list: RouteOutput<Name> | undefined) => number | false,
): UseQueryResult<RouteOutput<Name>> {
  const messenger = useMessenger();
  const cache = cacheOf(messenger);
  useEffect(() => {
    cache.mount();
    return () => cache.unmount();
  }, [cache]);
  return useQuery(
    {
      queryKey: [name, schoolId],
      queryFn: () => messenger.api.call(name, { schoolId } as RouteRequest<Name>),
      refetchInterval: ({ state }) => refetchInterval?.(state.data) ?? false,
    },
    cache,
  );
}

export type Command = <Name extends RouteName>(
  name: Name,
  input: RouteRequest<Name>,
) => Promise<RouteOutput<Name>>;

/** Changes something on the server, and resolves once the screens show the change. */
export function useCommand(): Command {
  const messenger = useMessenger();
  return async (name, input) => {
    const output = await messenger.api.call(name, input);
    // The change is made. Reporting a failed refresh as its failure would get it made twice.
    await messenger.sync.now().catch(() => undefined);
    await cacheOf(messenger).invalidateQueries();
    return output;
  };
}
