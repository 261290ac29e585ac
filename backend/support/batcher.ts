type Waiting<Job, Result> = { job: Job; resolve(result: Result): void; reject(error: unknown): void };

type Rules<Job, Result> = {
  maxSize: number;
  /** Jobs that claim the same thing never share a batch, and keep their order. */
  claims?(job: Job): string[];
  /** Starts the next batch before handing out results, so that the database works while the callers do. */
  overlaps?: boolean;
  /** One result for each job, in order. */
  run(jobs: Job[]): Promise<Result[]>;
};

/** Runs one batch at a time, made of the jobs that arrived meanwhile. A lone job waits for no timer. */
export class Batcher<Job, Result> {
  private waiting: Waiting<Job, Result>[] = [];
  private busy = false;

  constructor(private readonly rules: Rules<Job, Result>) {}

  add(job: Job): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ job, resolve, reject });
      this.schedule();
    });
  }

  private schedule(): void {
    if (this.busy || this.waiting.length === 0) return;
    this.busy = true;
    // Lets every request that has already arrived join the batch.
    setImmediate(() => void this.runBatch());
  }

  private take(): Waiting<Job, Result>[] {
    const claimed = new Set<string>();
    const batch: Waiting<Job, Result>[] = [];
    const heldBack: Waiting<Job, Result>[] = [];
    for (const next of this.waiting.splice(0, this.rules.maxSize)) {
      const claims = this.rules.claims?.(next.job) ?? [];
      (claims.some((claim) => claimed.has(claim)) ? heldBack : batch).push(next);
      for (const claim of claims) claimed.add(claim);
    }
    this.waiting.unshift(...heldBack);
    return batch;
  }

  private async runBatch(): Promise<void> {
    const batch = this.take();
    const settle = await this.rules.run(batch.map(({ job }) => job)).then(
      (results) => () => batch.forEach(({ resolve }, index) => resolve(results[index] as Result)),
      (error: unknown) => () => batch.forEach(({ reject }) => reject(error)),
    );
    if (this.rules.overlaps && this.waiting.length > 0) {
      setImmediate(settle);
      return void this.runBatch();
    }
    settle();
    this.busy = false;
    this.schedule();
  }
}
