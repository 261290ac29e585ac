import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Batcher } from './batcher';

test('every job gets its own result, and jobs with a common claim run apart and in order', async () => {
  const claimLists = fc.array(fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd'), { maxLength: 2 }), {
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(
      claimLists,
      fc.integer({ min: 1, max: 8 }),
      fc.boolean(),
      async (claims, maxSize, overlaps) => {
        const batches: number[][] = [];
        const batcher = new Batcher<number, number>({
          maxSize,
          overlaps,
          claims: (job) => claims[job],
          run: async (jobs) => (batches.push(jobs), jobs.map((job) => -job)),
        });
        expect(await Promise.all(claims.map((_, job) => batcher.add(job)))).toEqual(
          claims.map((_, job) => -job),
        );
        for (const claim of 'abcd') {
          const turns = claims.flatMap((list, job) =>
            list.includes(claim as 'a') ? batches.findIndex((batch) => batch.includes(job)) : [],
          );
          expect(turns).toEqual([...new Set(turns)].sort((one, other) => one - other));
        }
      },
    ),
    { seed: 1 },
  );
});

test('a failed batch fails its jobs and no later one', async () => {
  const batcher = new Batcher<string, string>({
    maxSize: 1,
    run: ([job]) => (job === 'bad' ? Promise.reject(new Error(job)) : Promise.resolve([job])),
  });
  const results = await Promise.allSettled(['bad', 'good'].map((job) => batcher.add(job)));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
