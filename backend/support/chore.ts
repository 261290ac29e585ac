import type { Log } from './log';

/** Background work that runs on a timer and on demand, never twice at once. */
export class Chore {
  private timer?: ReturnType<typeof setInterval>;
  private running: Promise<void> = Promise.resolve();
  private queued = false;
  private readonly stopping = new AbortController();

  constructor(
    private readonly name: string,
    private readonly log: Log,
    private readonly work: (stopping: AbortSignal) => Promise<void>,
  ) {}

  repeat(everyMs: number): void {
    this.timer = setInterval(() => void this.run(), everyMs);
    void this.run();
  }

  /** Resolves after a run that began later than this call. Never rejects. */
  run(): Promise<void> {
    if (!this.queued) {
      this.queued = true;
      this.running = this.running
        .then(async () => {
          this.queued = false;
          if (!this.stopping.signal.aborted) await this.work(this.stopping.signal);
        })
        .catch((error: unknown) => this.log.fault(this.name, error));
    }
    return this.running;
  }

  stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    return this.running;
  }
}
