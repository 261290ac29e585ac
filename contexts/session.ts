import { create } from 'zustand';
import type { Client, Session } from '@/services/client';
import type { Messenger } from '@/services/messenger';

type Running = {
  client: Client | null;
  serverUrl: string;
  session: Session;
  /** Outlasts its session, since a sheet closes one render after its screen. */
  messenger: Messenger | null;
};

export const useRunning = create<Running>(() => ({
  client: null,
  serverUrl: '',
  session: { phase: 'starting' },
  messenger: null,
}));

/** Makes the screens show this client, until the result is called. */
export function showClient(client: Client, serverUrl: string): () => void {
  const show = (session: Session): void =>
    useRunning.setState({
      client,
      serverUrl,
      session,
      ...(session.phase === 'ready' && { messenger: session.messenger }),
    });
  show(client.session.getState());
  return client.session.subscribe(show);
}

export const useSession = (): Session => useRunning(({ session }) => session);

export function useClient(): Client {
  const client = useRunning((running) => running.client);
  if (!client) throw new Error('No screen may show before the launch has ended.');
  return client;
}
