import { afterAll, expect } from 'vitest';
import { School } from './school';
import { startTestServer } from './testServer';

/** One server and one school for a whole test file, which fails if the server logged a fault. */
export async function schoolForThisFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(async () => {
    const logs = [...server.logs];
    await server.close();
    expect(logs).toEqual([]);
  });
  return { server, school: await School.found(server) };
}
