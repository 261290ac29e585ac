import type { Server as HttpServer } from 'node:http';
import { sql } from 'drizzle-orm';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';
import { Token } from '@/types/fields';
import type { ServerEvents } from '@/types/events';
import { refusalOf, type SessionState } from '../access/sessions';
import { rows } from '../database/database';
import { refusalFor } from '../http/faults';
import type { Services } from '../services';
import { Batcher } from '../support/batcher';
import { Refused } from '../support/refusal';
import { hashOf } from '../support/secrets';

export type Audience = { userIds: string[]; schoolIds: string[] };

type SocketData = { tokenHash: string };
type Client = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>;
type Standing = SessionState & { token_hash: string; school_ids: string[]; conversation_ids: string[] };
type Refusals = Map<Client, Refused>;

const personRoom = (userId: string): string => `person ${userId}`;
const schoolRoom = (schoolId: string): string => `school ${schoolId}`;
const conversationRoom = (conversationId: string): string => `conversation ${conversationId}`;

/** Sockets and their rooms. Clients only listen; the database alone decides who is in which room. */
export class Realtime {
  private readonly io = new Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>({
    serveClient: false,
    maxHttpBufferSize: 1024,
  });

  /** Seatings take turns, so one that read the database earlier can never undo a later one. */
  private readonly seatings = new Batcher<() => Client[], Refusals>({
    maxSize: 500,
    run: async (jobs) => {
      const refusals = await this.seat(jobs.flatMap((listClients) => listClients()));
      return jobs.map(() => refusals);
    },
  });

  constructor(private readonly services: Pick<Services, 'db' | 'now' | 'log' | 'limits'>) {
    this.io.use((client, next) => {
      this.welcome(client).then(
        () => next(),
        (error: unknown) => {
          const refusal = refusalFor(error, 'socket', services.log);
          next(Object.assign(new Error(refusal.code), { data: refusal }));
        },
      );
    });
  }

  attach(server: HttpServer): void {
    this.io.attach(server);
  }

  emit<Name extends keyof ServerEvents>(
    conversationId: string,
    name: Name,
    ...event: Parameters<ServerEvents[Name]>
  ): void {
    this.io.to(conversationRoom(conversationId)).emit<keyof ServerEvents>(name, ...event);
  }

  /** Resolves once nobody is left in a room where they no longer belong. */
  async announce({ userIds, schoolIds }: Audience): Promise<void> {
    const people = userIds.map(personRoom);
    const refusals = await this.seatings.add(() => this.clientsIn(people));
    this.io.local.to([...people, ...schoolIds.map(schoolRoom)]).emit('membership:changed');
    for (const client of this.clientsIn(people)) if (refusals.has(client)) client.disconnect(true);
  }

  /** Clients take this for a lost connection, and come back by themselves. */
  close(): void {
    this.io.engine.close();
  }

  private clientsIn(rooms: string[]): Client[] {
    const { adapter, sockets } = this.io.sockets;
    return rooms.flatMap((room) =>
      [...(adapter.rooms.get(room) ?? [])].flatMap((id) => sockets.get(id) ?? []),
    );
  }

  private async welcome(client: Client): Promise<void> {
    const token = Token.safeParse(client.handshake.auth.token).data;
    if (!token) throw new Refused('signedOut');
    client.data.tokenHash = hashOf(token);
    this.services.limits.countRequest('session', client.data.tokenHash);
    const refused = (await this.seatings.add(() => [client])).get(client);
    if (refused) throw refused;
  }

  private async seat(clients: Client[]): Promise<Refusals> {
    const refusals: Refusals = new Map();
    if (clients.length === 0) return refusals;
    const standings = await this.standingsOf(clients.map(({ data }) => data.tokenHash));
    for (const client of clients) {
      const standing = standings.get(client.data.tokenHash);
      const refused = refusalOf(standing, true);
      if (refused) refusals.set(client, refused);
      const wanted = new Set(
        standing && !refused
          ? [
              personRoom(standing.user_id),
              ...standing.school_ids.map(schoolRoom),
              ...standing.conversation_ids.map(conversationRoom),
            ]
          : [],
      );
      // A refused client stays in its person's room, for the one event that makes it ask why.
      for (const room of [...client.rooms]) {
        if (/^(school|conversation) /.test(room) && !wanted.has(room)) void client.leave(room);
      }
      void client.join([...wanted]);
    }
    return refusals;
  }

  private async standingsOf(tokenHashes: string[]): Promise<Map<string, Standing>> {
    const { db, now } = this.services;
    const standings = await rows<Standing>(
      db,
      sql`select token_hash, state.*,
        to_json(array(select school_id from memberships
          where user_id = state.user_id and status = 'active')) as school_ids,
        to_json(array(select conversation_id from conversation_members
          where user_id = state.user_id and active)) as conversation_ids
      from unnest(${sql.param(tokenHashes)}::text[]) token_hash, session_state(token_hash, ${now()}) state`,
    );
    return new Map(standings.map((standing) => [standing.token_hash, standing]));
  }
}
