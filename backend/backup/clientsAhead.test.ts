import { rm } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { schoolForTests } from '@/services/testing/testSchool';
import { scratchFolder } from '../testing/processes';
import { startTestServer } from '../testing/testServer';
import { restoreBackup } from './restoreBackup';
import { takeBackup } from './takeBackup';

const school = schoolForTests();

test('clients that were ahead of a restored backup keep what they held, and carry on', async () => {
  const folder = await scratchFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  const cleo = await school.hire('Cleo');
  const { ann, bob, chat } = await school.pair();
  await ann.say(chat, 'Before');
  const { database, store, now, url } = school.server;
  await Promise.all([takeBackup(database.db, store, folder, now()), bob.say(chat, 'During')]);

  await ann.messenger.api.call('renewKey', { conversationId: chat, version: 1 });
  await ann.say(chat, 'After, under a newer key');
  const laterChat = await ann.chats.directWith(school.id, cleo.userId);
  await ann.say(laterChat, 'In a chat that the backup lacks');
  await Promise.all([bob.sync(), cleo.sync()]);
  await Promise.all([ann, bob, cleo].map(({ client }) => client.stop()));

  await school.server.close();
  school.server = await startTestServer({ env: { PORT: new URL(url).port } });
  await restoreBackup(school.server.database.db, school.server.store, folder, now());
  for (const device of [ann, bob, cleo]) {
    await device.launch();
    await expect.poll(() => device.session.phase).toBe('signedOut');
    await school.signIn(device);
  }

  await bob.say(chat, 'Restored');
  await ann.say(laterChat, 'Here too');
  for (const device of [ann, bob]) {
    await expect
      .poll(() => device.shown(chat))
      .toEqual(['Before', 'During', 'After, under a newer key', 'Restored']);
  }
  for (const device of [ann, cleo]) {
    await expect.poll(() => device.shown(laterChat)).toEqual(['In a chat that the backup lacks', 'Here too']);
  }
});
