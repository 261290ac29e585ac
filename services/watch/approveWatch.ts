import { LIMITS } from '@/constants/limits';
import { cleanCode } from '@/utils/codes';
import { WATCH_CODE_LENGTH, watchCode } from '@/utils/watchCode';
import type { Context } from '../context';
import { ALL_KEYS } from '../log/history';
import { isRefused } from '../network/errors';
import type { Database } from '../storage/database';

type HeldKey = { conversationId: string; version: number; key: string };

/** The newest key of each conversation, the liveliest first. Older keys are history, which a watch never gets. */
async function currentKeys({ records, state }: Database): Promise<HeldKey[]> {
  const newest = new Map<string, HeldKey>();
  for (const [name, key] of await records.list<string>(ALL_KEYS)) {
    const [conversationId = '', version] = name.split('/');
    const isNewer = Number(version) > (newest.get(conversationId)?.version ?? -1);
    if (isNewer && state.conversations[conversationId]?.listed)
      newest.set(conversationId, { conversationId, version: Number(version), key });
  }
  const activity = ({ conversationId }: HeldKey): number =>
    state.conversations[conversationId]?.lastMessageAt ?? 0;
  return [...newest.values()]
    .sort((one, other) => activity(other) - activity(one))
    .slice(0, LIMITS.batchItems);
}

/** The phone's side of pairing. False if no watch shows that code, or if the server's keys are not the watch's. */
export async function approveWatch({ api, cipher, database, me }: Context, typed: string): Promise<boolean> {
  const code = cleanCode(typed);
  if (code.length !== WATCH_CODE_LENGTH) return false;
  const keys = await api.call('findWatch', { code }).catch((error: unknown) => {
    if (!isRefused(error, 'notFound')) throw error;
  });
  if (!keys || watchCode(cipher, keys) !== code) return false;

  const boxes = (await currentKeys(database)).flatMap(({ key, ...ref }) => {
    const box = cipher.wrap(cipher.decode(key), keys.boxKey);
    return box ? [{ ...ref, box }] : [];
  });
  const signature = cipher.sign('approval', cipher.deviceId(me.userId, keys), me.sign);
  await api.call('pairWatch', { code, signature, boxes });
  return true;
}
