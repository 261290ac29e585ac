import { expect, test } from 'vitest';
import { MINUTE } from '@/constants/limits';
import type { TestDevice } from '../testing/testDevice';
import { schoolForTests } from '../testing/testSchool';
import { LocalPushGateway, type Push } from './gateway';
import { Notifier } from './notifier';
import { sendQuickReply } from './quickReply';

const school = schoolForTests();

function notifying(device: TestDevice, { visible = false, open = null as string | null } = {}) {
  const shown = new Map<string, Push>();
  const notifier = new Notifier(device.messenger, new LocalPushGateway(device.messenger), {
    isVisible: () => visible,
    openConversationId: () => open,
    show: async (push) => void shown.set(push.conversationId, push),
    clear: async (id) => void shown.delete(id),
  });
  return async () => {
    await device.sync();
    await notifier.settled();
    return [...shown.values()];
  };
}

test.each([
  ['all', false, ['direct', 'channel', 'mention']],
  ['mentions', false, ['direct', 'mention']],
  ['off', false, []],
  ['all', true, []],
] as const)('mode %s, muted %s, notifies of %j', async (notifyMode, muted, expected) => {
  const { ann, bob, chat: direct } = await school.pair();
  await bob.chats.directWith(school.id, ann.userId);
  const [channel, mention] = [(await school.channel(ann, bob)).chat, (await school.channel(ann, bob)).chat];
  await bob.messenger.prefer({ notifyMode });
  for (const id of [direct, channel, mention]) await bob.chats.mark(id, { muted });
  const shown = notifying(bob);

  await ann.say(direct, 'Hello');
  await ann.say(channel, 'Hello @Ann', { mentions: [ann.userId] });
  await ann.say(mention, 'Hello @Bob', { mentions: [bob.userId] });
  const pushes = {
    direct: { conversationId: direct, type: 'direct', mentionsMe: false },
    channel: { conversationId: channel, type: 'channel', mentionsMe: false },
    mention: { conversationId: mention, type: 'channel', mentionsMe: true },
  };
  expect(new Set(await shown())).toEqual(new Set(expected.map((name) => pushes[name])));
});

test("nothing shows for one's own messages, for edits and reactions, or for the chat on screen", async () => {
  const { ann, bob, chat } = await school.pair();
  const tablet = await school.newDevice(ann);
  const [own, onScreen] = [notifying(tablet), notifying(bob, { visible: true, open: chat })];
  const hiddenTab = notifying(bob, { open: chat });
  const id = await ann.say(chat, 'Hello');
  expect([await onScreen(), (await hiddenTab()).length]).toEqual([[], 1]);

  const later = notifying(bob);
  await ann.chats.edit(chat, id, { text: 'Hello again' });
  await bob.chats.react(chat, id, '👍');
  await Promise.all([ann.sent(), bob.sent()]);
  expect([await own(), await later()]).toEqual([[], []]);
});

test('what a sleeping phone missed shows after a background fetch, and not after opening the app', async () => {
  const { ann, bob, chat } = await school.pair();
  await bob.launch({ online: false });
  await ann.say(chat, 'Hello');
  const [background, opened] = [notifying(bob), notifying(bob, { visible: true })];
  expect([(await background()).length, await opened()]).toEqual([1, []]);
});

test('a notification goes once its message is deleted, or read on another device', async () => {
  const { ann, bob, chat } = await school.pair();
  const shown = notifying(bob);
  const id = await ann.say(chat, 'Wrong chat');
  expect(await shown()).toHaveLength(1);
  await ann.chats.delete(chat, id);
  await ann.sent();
  expect(await shown()).toEqual([]);

  await ann.say(chat, 'Hello');
  expect(await shown()).toHaveLength(1);
  await bob.messenger.api.call('putReceipts', {
    receipts: [{ conversationId: chat, delivered: 3, read: 3 }],
  });
  expect(await shown()).toEqual([]);
});

test('a quick reply is sent, or else says so and waits in the outbox', async () => {
  const { ann, bob, chat } = await school.pair();
  await ann.say(chat, 'Can you cover 4B?');
  await bob.sync();
  expect(await sendQuickReply(bob.messenger, { conversationId: chat, text: 'Yes ' }, MINUTE)).toBe(true);
  bob.client.setNetwork(false);
  expect(await sendQuickReply(bob.messenger, { conversationId: chat, text: 'At ten' }, 1)).toBe(false);
  bob.client.setNetwork(true);
  await expect.poll(() => ann.shown(chat)).toEqual(['Can you cover 4B?', 'Yes', 'At ten']);
});
