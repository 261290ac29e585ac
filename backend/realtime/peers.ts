import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server } from 'socket.io';
import { SECOND } from '@/constants/limits';
import { Batcher } from '../support/batcher';
import type { Log } from '../support/log';

const HEARTBEAT = { heartbeatInterval: SECOND, heartbeatTimeout: 30 * SECOND };
/** By then a new process has heard from every other one. */
const INTRODUCTIONS = 3 * HEARTBEAT.heartbeatInterval;

/**
 * The adapter never gives back a listening connection that broke, which would use up the pool over a few
 * restarts of PostgreSQL. So it listens on a connection of its own.
 */
function withOwnListener(pool: pg.Pool, log: Log): pg.Pool {
  const connect = async (): Promise<pg.Client> => {
    const client = new pg.Client(pool.options).on('error', (error) => log.fault('peer connection', error));
    await client.connect();
    return Object.assign(client, { release: () => client.end() });
  };
  return { connect, query: pool.query.bind(pool) } as unknown as pg.Pool;
}

/** The other processes on this database. News travels in batches, at most once, and only if there are any. */
export class Peers<News> {
  private readonly startedAt = Date.now();

  private readonly outgoing = new Batcher<News, void>({
    maxSize: 200,
    run: async (news) => {
      const isAlone = (await this.io.sockets.adapter.serverCount()) === 1;
      if (!isAlone || Date.now() - this.startedAt < INTRODUCTIONS) this.io.serverSideEmit('news', news);
      return [];
    },
  });

  constructor(
    private readonly io: Server,
    pool: pg.Pool,
    log: Log,
    hear: (news: News) => void,
  ) {
    const errorHandler = (error: unknown): void => log.fault('peers', error);
    io.adapter(createAdapter(withOwnListener(pool, log), { ...HEARTBEAT, errorHandler }));
    io.on('news', (batch: News[]) => batch.forEach(hear));
  }

  tell(news: News): void {
    void this.outgoing.add(news);
  }

  async close(): Promise<void> {
    await this.io.sockets.adapter.close();
  }
}
