import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { and, eq, inArray, sum } from 'drizzle-orm';
import { HOUR, LIMITS, SEALED_FILE_BYTES } from '@/constants/limits';
import { requireParticipant } from '../../access/rights';
import { only } from '../../database/database';
import { objects } from '../../database/schema';
import { FILE_HEADERS } from '../../http/headers';
import { exactly } from '../../media/exactly';
import { found, Refused } from '../../support/refusal';
import type { Handlers } from '../handlers';

/** What one person may have uploaded or reserved without sending it: three of the largest messages. */
const MAX_UNSENT_BYTES = 3 * LIMITS.filesPerMessage * SEALED_FILE_BYTES;

const wrongSize = (actual: number, reserved: number): Refused =>
  new Refused(actual > reserved ? 'tooLarge' : 'invalid', {
    message: 'The body must have exactly the reserved size.',
  });

export const mediaHandlers: Handlers<'reserveUpload' | 'upload' | 'download'> = {
  async reserveUpload({ size }, { userId }, { db, now, limits }) {
    await limits.spend('uploadsPerPerson', userId);
    const unsent = await db
      .select({ bytes: sum(objects.size) })
      .from(objects)
      .where(and(eq(objects.uploaderId, userId), inArray(objects.state, ['reserved', 'uploaded'])))
      .then(only);
    if (Number(unsent.bytes) + size > MAX_UNSENT_BYTES)
      throw new Refused('rateLimited', { retryAfterMs: HOUR });
    const { key } = await db
      .insert(objects)
      .values({ uploaderId: userId, size, state: 'reserved', reservedAt: now() })
      .returning()
      .then(only);
    return { objectKey: key, uploadUrl: `/media/${key}` };
  },

  async upload({ objectKey }, { userId, incoming }, { db, store }) {
    const own = and(eq(objects.key, objectKey), eq(objects.uploaderId, userId));
    const { size, state } = found((await db.select().from(objects).where(own))[0]);
    if (state === 'discarded') throw new Refused('notFound');
    const announced = Number(incoming.headers['content-length'] ?? size);
    if (announced !== size) throw wrongSize(announced, size);

    // Destroying the request would close the connection before a refusal is sent.
    const body = exactly(size, incoming.iterator({ destroyOnReturn: false }), (got) => wrongSize(got, size));
    if (state !== 'reserved') {
      // A retry after a lost answer changes nothing. Some clients hear no answer until they have sent it all.
      await Readable.from(body).forEach(() => {});
      return {};
    }
    await store.put(objectKey, size, body);
    await db
      .update(objects)
      .set({ state: 'uploaded' })
      .where(and(own, eq(objects.state, 'reserved')));
    const [after] = await db.select().from(objects).where(own);
    if (after && after.state !== 'discarded') return {};
    // It was swept while its bytes were on their way.
    await store.remove(objectKey);
    throw new Refused('notFound');
  },

  async download({ objectKey }, { userId, outgoing }, { db, store }) {
    const [object] = await db
      .select()
      .from(objects)
      .where(and(eq(objects.key, objectKey), eq(objects.state, 'attached')));
    if (!object?.conversationId || !object.position) throw new Refused('notFound');
    if (object.position <= (await requireParticipant(db, object.conversationId, userId)))
      throw new Refused('notFound');
    const body = found(await store.get(objectKey));
    outgoing.writeHead(200, { ...FILE_HEADERS, 'content-length': object.size });
    // If either end breaks off, the connection closes short of that length, and the client tries again.
    await pipeline(body, outgoing).catch(() => {});
  },
};
