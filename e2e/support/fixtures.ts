import { test as base, type BrowserContext, expect } from '@playwright/test';
import { School as FirstSchool } from '@/backend/testing/school';
import { type OpenBrowser, School } from './school';
import { Server } from './server';
import { watch } from './watchdog';

export { answer, button, type Colleague, field, openChat, row, send, tab } from './school';
export { expect };

type PerWorker = { server: Server; firstSchool: FirstSchool };
type PerTest = { openBrowser: OpenBrowser; school: School };

export const test = base.extend<PerTest, PerWorker>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = new Server();
      try {
        await provide(await server.start());
      } finally {
        await server.discard();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  firstSchool: [
    async ({ server }, provide) => {
      const school = await FirstSchool.found(server);
      await school.admin.call('updateProfile', { displayName: 'Helen Head', jobRole: 'leader' });
      await provide(school);
    },
    { scope: 'worker' },
  ],

  /** A page in a browser of its own. The test fails if the watchdog finds a fault there. */
  openBrowser: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async ({ baseURL = server.url, ...options } = {}) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      await watch(context, baseURL, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  page: async ({ openBrowser }, provide) => provide(await openBrowser()),

  school: async ({ server, firstSchool, openBrowser }, provide) => {
    const { id, admin } = await firstSchool.sister('Linden School');
    const school = new School(server, id, admin, openBrowser);
    await provide(school);
    await school.close();
  },
});
