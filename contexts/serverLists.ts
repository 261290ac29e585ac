import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { RouteName, RouteOutput, RouteRequest } from '@/types/routes';
import { useConnection, useLocalState, useMessenger } from './messenger';

type ListName = 'listTeams' | 'listInvitations' | 'listGroup';

/** A school's list that the device does not keep. It is fetched again when people or teams change, and on a reconnect. */
export function useServerList<Name extends ListName>(
  name: Name,
  schoolId: string,
  refetchInterval?: (list: RouteOutput<Name> | undefined) => number | false,
): UseQueryResult<RouteOutput<Name>> {
  const { api } = useMessenger();
  const memberships = useLocalState(({ account }) => account.memberships);
  const teams = useLocalState((state) => state.teams);
  const { status } = useConnection();
  const list = useQuery({
    queryKey: [name, schoolId],
    queryFn: () => api.call(name, { schoolId } as RouteRequest<Name>),
    refetchInterval: ({ state }) => refetchInterval?.(state.data) ?? false,
  });
  const { refetch } = list;
  useEffect(() => void refetch(), [refetch, memberships, teams, status]);
  return list;
}

export type Command = <Name extends RouteName>(
  name: Name,
  input: RouteRequest<Name>,
) => Promise<RouteOutput<Name>>;

/** Changes something on the server, and resolves once the screens show the change. */
export function useCommand(): Command {
  const { api, sync } = useMessenger();
  const lists = useQueryClient();
  return async (name, input) => {
    const output = await api.call(name, input);
    // The change is made. Reporting a failed refresh as its failure would get it made twice.
    await sync.now().catch(() => undefined);
    await lists.invalidateQueries();
    return output;
  };
}
