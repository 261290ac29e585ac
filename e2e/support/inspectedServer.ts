import { resolve } from 'node:path';
import type { BrowserContextOptions } from '@playwright/test';
import { require as load } from 'tsx/cjs/api';
import type { TestServer } from '@/backend/testing/testServer';
import { test as base } from './fixtures';
import { type Member, type School, tab } from './school';
import type { Server } from './server';

/** For tests that read the server's database or move its clock, and so run it in their own process. */
export const test = base.extend<object, { inspected: TestServer }>({
  inspected: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      // Playwright's own loader cannot read the server's `import.meta`.
      const { startTestServer } = load('../../backend/testing/testServer.ts', __filename);
      const server = await startTestServer({ webFolder: resolve('dist/web') });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  server: [
    async ({ inspected }, provide) => {
      const { url, setupToken } = inspected;
      async function signInMail(to: string) {
        const { token, code } = await inspected.signInMail(to);
        return { token, code, link: `${url}/sign-in#${token}` };
      }
      await provide({ url, setupToken, signInMail } as Server);
    },
    { scope: 'worker' },
  ],
});

/** The team Year 4 with the channel Trips. The head teacher sets it up and leaves it to the first member. */
export async function tripsChannel({ head, id: schoolId }: School, ...members: Member[]) {
  const { id: teamId } = await head.call('createTeam', { schoolId, name: 'Year 4' });
  await head.call('addTeamMembers', { teamId, userIds: members.map(({ userId }) => userId) });
  await head.call('setTeamOwner', { teamId, userId: members[0].userId, owner: true });
  await head.call('removeTeamMember', { teamId, userId: head.userId });
  const { channels } = await head.call('addChannel', {
    teamId,
    name: 'Trips',
    topic: 'Coaches and consent forms',
  });
  return { teamId, channel: channels[0].id };
}

/** Ada, an administrator, on her Admin tab, and her colleague Ben on Home. */
export async function adminAndColleague(school: School, adminsBrowser?: BrowserContextOptions) {
  const [ada, ben] = await Promise.all([
    school.colleague('Ada Lovelace', { admin: true }, adminsBrowser),
    school.colleague('Ben Okafor'),
  ]);
  await tab(ada.page, 'Admin').click();
  return [ada, ben];
}
