import { expect, test } from 'vitest';
import { coalesce } from './coalesce';

test('calls during a run share one further run, also after a failure', async () => {
  const runs = [];
  const run = coalesce(() => new Promise((resolve, reject) => runs.push({ resolve, reject })));
  const [first, second, third] = [run(), run(), run()];
  expect(runs).toHaveLength(1);

  runs[0].reject(new Error('First'));
  await expect(first).rejects.toThrow('First');
  await expect.poll(() => runs).toHaveLength(2);
  runs[1].resolve();
  await Promise.all([second, third]);
  expect(runs).toHaveLength(2);
});
