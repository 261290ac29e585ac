/**
 * Runs `work` one at a time. Calls made during a run share one further run,
 * so every caller's promise covers a run that began after its call.
 */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let following: Promise<void> | null = null;

  const start = (): Promise<void> => {
    following = null;
    running = work().finally(() => {
      running = null;
    });
    return running;
  };
  return () => following ?? (running ? (following = running.then(start, start)) : start());
}

/** The same, separately for each key. */
export function coalesceByKey(work: (key: string) => Promise<void>): (key: string) => Promise<void> {
  const runners = new Map<string, () => Promise<void>>();
  return (key) => {
    const run = runners.get(key) ?? coalesce(() => work(key));
    runners.set(key, run);
    return run();
  };
}
