import { and, eq } from 'drizzle-orm';
import type { RouteName } from '@/types/routes';
import type { Session } from '../../access/sessions';
import type { Queries } from '../../database/database';
import { devices } from '../../database/schema';
import { Refused } from '../../support/refusal';

/** Reading and answering. The routes that append an entry check their sessions themselves. */
const OPEN_TO_WATCHES = new Set<RouteName>([
  'account',
  'overview',
  'directory',
  'readLog',
  'readLogs',
  'fetchKeys',
  'publishKey',
  'renewKey',
  'putReceipts',
]);

/** A watch is easily lost, so it manages nothing: no other device, no team and no school. */
export async function limitWatch(db: Queries, route: RouteName, session: Session): Promise<Session> {
  if (!session.deviceId || OPEN_TO_WATCHES.has(route)) return session;
  const isWatch = and(eq(devices.id, session.deviceId), eq(devices.kind, 'watch'));
  if ((await db.$count(devices, isWatch)) === 0) return session;
  // Like any device that is not approved, it may revoke itself.
  if (route === 'revokeDevice') return { ...session, approved: false };
  throw new Refused('notFound');
}
