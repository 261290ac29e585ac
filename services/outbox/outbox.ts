import { LIMITS } from '@/constants/limits';
import { coalesceByKey } from '@/utils/coalesce';
import type { Context } from '../context';
import type { Attachments } from '../files/attachments';
import { filesOf } from '../files/filesOf';
import { isPassing, isRefused, Refused } from '../network/errors';
import type { Courier } from './courier';
import { attachmentsOf, type LocalFile, type OutboxItem } from './items';
import { hindranceIn, queueOf, updateItem } from './queue';

type Conditions = { isOnline(): boolean; retryDelayMs: number };

function withFiles(item: OutboxItem, update: (file: LocalFile) => LocalFile): OutboxItem {
  if (item.kind !== 'message') return item;
  const attachments = item.body.attachments?.map(({ file, thumbnail, ...details }) => ({
    ...details,
    file: update(file),
    thumbnail: thumbnail && update(thumbnail),
  }));
  return { ...item, body: { ...item.body, attachments } };
}

/** Sends each conversation's queue in order, one entry at a time, and decides what a failure means. */
export class Outbox {
  private readonly drain = coalesceByKey((conversationId) => this.sendQueue(conversationId));
  private readonly uploads = new Map<string, AbortController>();
  private readonly pauses = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly context: Context,
    private readonly courier: Courier,
    private readonly attachments: Attachments,
    private readonly conditions: Conditions,
  ) {}

  /** Looks at every queue again. */
  wake(): void {
    const { outbox } = this.context.database.state;
    for (const [id, upload] of this.uploads) if (!outbox[id] || !this.conditions.isOnline()) upload.abort();
    for (const id of new Set(Object.values(outbox).map(({ conversationId }) => conversationId))) {
      this.context.inBackground(this.drain(id));
    }
  }

  retry(shouldRetry: (item: OutboxItem) => boolean): Promise<void> {
    return this.context.database.transact((change) => {
      for (const item of Object.values(change.state.outbox).filter(shouldRetry)) {
        change.setRow('outbox', item.id, { ...item, tries: 0, failure: null });
      }
    });
  }

  stop(): void {
    for (const pause of this.pauses.values()) clearTimeout(pause);
    for (const upload of this.uploads.values()) upload.abort();
  }

  private async sendQueue(conversationId: string): Promise<void> {
    const { database } = this.context;
    while (this.conditions.isOnline()) {
      const conversation = database.state.conversations[conversationId];
      const queue = queueOf(database.state, conversationId);
      const hindered = conversation && hindranceIn(database.state, conversation);
      // A deletion needs no reader, so it does not wait for one.
      const item = hindered ? queue.find(({ kind }) => kind === 'deletion') : queue[0];
      if (!conversation || !item || item.failure || this.pauses.has(item.id) || this.uploads.has(item.id))
        return;

      if (filesOf(attachmentsOf(item)).some(({ objectKey }) => !objectKey)) {
        // Not awaited, so that an item that is sent ahead can pass a slow upload.
        return this.context.inBackground(this.upload(item));
      }
      await this.courier.deliver(item).catch((error: unknown) => this.handleFailure(item, error));
    }
  }

  private async upload(item: OutboxItem): Promise<void> {
    const upload = new AbortController();
    this.uploads.set(item.id, upload);
    try {
      for (const { fileKey, size } of filesOf(attachmentsOf(item)).filter(({ objectKey }) => !objectKey)) {
        const objectKey = await this.attachments.upload({ fileKey, size }, upload.signal);
        await this.update(item, (held) =>
          withFiles(held, (file) => (file.fileKey === fileKey ? { ...file, objectKey } : file)),
        );
      }
    } catch (error) {
      if (!upload.signal.aborted) await this.handleFailure(item, error);
    } finally {
      this.uploads.delete(item.id);
    }
    this.wake();
  }

  private async handleFailure(item: OutboxItem, error: unknown): Promise<void> {
    if (!this.conditions.isOnline()) return;
    if (isRefused(error, 'rateLimited'))
      return this.pause(item, error.refusal.retryAfterMs ?? this.conditions.retryDelayMs);
    if (item.target && isRefused(error, 'targetDeleted', 'notFound')) {
      return this.context.database.transact((change) => change.setRow('outbox', item.id, undefined));
    }
    if (isRefused(error, 'objectMissing')) {
      await this.update(item, (held) => withFiles(held, ({ objectKey: _swept, ...file }) => file));
    } else if (error instanceof Refused && !isPassing(error)) {
      return this.update(item, (held) => ({ ...held, failure: 'refused' }));
    }

    const tries = item.tries + 1;
    if (tries < LIMITS.sendTries) this.pause(item, this.conditions.retryDelayMs * tries ** 2);
    await this.update(item, (held) => ({
      ...held,
      tries,
      failure: tries < LIMITS.sendTries ? null : 'network',
    }));
  }

  private pause({ id }: OutboxItem, delayMs: number): void {
    const resume = (): void => {
      this.pauses.delete(id);
      this.wake();
    };
    this.pauses.set(id, setTimeout(resume, delayMs));
  }

  private update({ id }: OutboxItem, update: (item: OutboxItem) => OutboxItem): Promise<void> {
    return this.context.database.transact((change) => updateItem(change, id, update));
  }
}
