import { createStore } from 'zustand/vanilla';
import { MINUTE } from '@/constants/limits';
import type { FileDetails, FileSeal } from '@/types/content';
import { REFUSAL_STATUS } from '@/types/refusals';
import { orNull } from '@/utils/orNull';
import type { Context } from '../context';
import { ALL_FILES } from '../log/history';
import { Unreachable } from '../network/errors';
import { attachmentsOf, type LocalAttachment, type LocalFile } from '../outbox/items';
import type { ByteSource, Transfer, TransferAnswer } from '../ports';
import { filesOf } from './filesOf';
import { type FileFault, FileProblem, joinChunks, type SealedFiles, sealedSize } from './sealedFiles';

export type NewAttachment = FileDetails & { source: ByteSource; thumbnail?: ByteSource };
export type SkippedFile = { name: string; reason: FileFault };

/** A transfer may take long, but not stand still for longer than this. */
const STALL_MS = MINUTE;

/** Messages' files on this device, and their way to and from the server. */
export class Attachments {
  /** By file key, how far each running transfer is, from 0 to 1. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  private readonly downloads = new Map<string, { done: Promise<void>; abort: AbortController }>();
  /** By file key. A retry uses its reservation again, or a weak signal would use up the day's allowance. */
  private readonly reservations = new Map<string, string>();
  /** While files are being sealed or queued, no record names them yet. */
  private holds = 0;

  constructor(
    private readonly context: Context,
    private readonly files: SealedFiles,
    private readonly server: { url: string; token: string },
  ) {}

  /** Seals the files and hands them to `queue`. Those that cannot be read are returned, and the rest still go. */
  async seal(
    attachments: NewAttachment[],
    queue: (sealed: LocalAttachment[]) => Promise<void>,
  ): Promise<SkippedFile[]> {
    const sealed: LocalAttachment[] = [];
    const skipped: SkippedFile[] = [];
    if (attachments.length === 0) return queue(sealed).then(() => skipped);
    this.holds++;
    try {
      for (const { source, thumbnail, ...details } of attachments) {
        try {
          const file = await this.files.seal(source);
          sealed.push({ ...details, file, thumbnail: thumbnail && (await this.files.seal(thumbnail)) });
        } catch (error) {
          if (!(error instanceof FileProblem)) throw error;
          skipped.push({ name: details.name, reason: error.reason });
        }
      }
      await queue(sealed);
      return skipped;
    } finally {
      this.holds--;
      this.context.inBackground(this.sweep());
    }
  }

  async upload(file: Omit<FileSeal, 'hash'>, signal: AbortSignal): Promise<string> {
    const { fileKey, size } = file;
    const earlier = this.reservations.get(fileKey);
    const objectKey =
      earlier ?? (await this.context.api.call('reserveUpload', { size: sealedSize(size) })).objectKey;
    this.reservations.set(fileKey, objectKey);
    const answer = await this.transfer(file, objectKey, signal, (name, transfer) =>
      this.files.blobs.upload(name, transfer),
    );
    const swept = answer?.status === REFUSAL_STATUS.notFound;
    if (swept || (answer && answer.status < 300)) this.reservations.delete(fileKey);
    if (swept && earlier) return this.upload(file, signal);
    this.expectSuccess(answer);
    return objectKey;
  }

  /** Downloads the file if need be. It throws before the last chunk if the file is not the one that was sent. */
  async *chunks(file: LocalFile): AsyncGenerator<Uint8Array> {
    const name = this.files.nameOf(file);
    if (file.objectKey && !(await this.files.blobs.has(name))) await this.download(file, file.objectKey);
    try {
      yield* this.files.chunks(file);
    } catch (error) {
      if (error instanceof FileProblem) await this.files.blobs.remove(name);
      throw error;
    }
  }

  bytes(file: LocalFile): Promise<Uint8Array> {
    return joinChunks(this.chunks(file), file.size);
  }

  cancelDownload({ fileKey }: LocalFile): void {
    this.downloads.get(fileKey)?.abort.abort();
  }

  stop(): void {
    for (const { abort } of this.downloads.values()) abort.abort();
  }

  /** Removes the blobs that no message and no outbox item names. */
  async sweep(): Promise<void> {
    const { database } = this.context;
    await database.transact(async ({ state }) => {
      if (this.holds > 0) return;
      const stored = await this.files.blobs.names();
      if (this.holds > 0 || stored.length + this.downloads.size === 0) return;
      const named = new Set([
        ...(await database.records.list<string[]>(ALL_FILES)).flatMap(([, fileKeys]) => fileKeys),
        ...filesOf(Object.values(state.outbox).flatMap(attachmentsOf)).map(({ fileKey }) => fileKey),
      ]);
      for (const [fileKey, { abort }] of this.downloads) if (!named.has(fileKey)) abort.abort();
      const kept = new Set([...named].map((fileKey) => this.files.nameOf({ fileKey })));
      await Promise.all(
        stored.filter((name) => !kept.has(name)).map((name) => this.files.blobs.remove(name)),
      );
    });
  }

  private download(file: FileSeal, objectKey: string): Promise<void> {
    const running = this.downloads.get(file.fileKey);
    if (running) return running.done;
    const abort = new AbortController();
    const done = this.fetchBlob(file, objectKey, abort.signal).finally(() =>
      this.downloads.delete(file.fileKey),
    );
    this.downloads.set(file.fileKey, { done, abort });
    return done;
  }

  private async fetchBlob(file: FileSeal, objectKey: string, signal: AbortSignal): Promise<void> {
    const { blobs } = this.files;
    const answer = await this.transfer(file, objectKey, signal, (name, transfer) =>
      blobs.download(name, transfer),
    );
    if (signal.aborted) {
      // Its message may have been deleted just as the last byte arrived.
      if (answer) await blobs.remove(this.files.nameOf(file));
      throw new FileProblem('cancelled');
    }
    // A phone's library hands over a refused download's status, and not its body.
    if (answer?.status === REFUSAL_STATUS.notFound) throw new FileProblem('gone');
    this.expectSuccess(answer);
  }

  private expectSuccess(answer: TransferAnswer | null): void {
    if (!answer) throw new Unreachable('The transfer broke off');
    if (answer.status >= 300) throw this.context.api.errorFrom(orNull(() => JSON.parse(answer.body)));
  }

  /** Null if no answer came. */
  private async transfer(
    file: Omit<FileSeal, 'hash'>,
    objectKey: string,
    signal: AbortSignal,
    run: (name: string, transfer: Transfer) => Promise<TransferAnswer>,
  ): Promise<TransferAnswer | null> {
    const abort = new AbortController();
    const stop = (): void => abort.abort();
    let stall: ReturnType<typeof setTimeout> | undefined;
    let finished = false;
    const onProgress = (bytes: number): void => {
      if (finished) return;
      clearTimeout(stall);
      stall = setTimeout(stop, STALL_MS);
      // The server must not fill the device with more than the message promised.
      if (bytes > sealedSize(file.size)) stop();
      else this.progress.setState({ [file.fileKey]: bytes / sealedSize(file.size) });
    };

    signal.addEventListener('abort', stop);
    onProgress(0);
    const request = {
      url: `${this.server.url}/media/${objectKey}`,
      token: this.server.token,
      signal: abort.signal,
      onProgress,
    };
    const answer = signal.aborted ? null : await run(this.files.nameOf(file), request).catch(() => null);
    finished = true;
    clearTimeout(stall);
    signal.removeEventListener('abort', stop);
    this.progress.setState(({ [file.fileKey]: _ended, ...others }) => others, true);
    return answer;
  }
}
