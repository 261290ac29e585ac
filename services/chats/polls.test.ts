import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '@/constants/limits';
import { schoolForTests } from '../testing/testSchool';
import { afterPress, checkPoll, choiceOf } from './polls';

const DRAFT = {
  question: 'Where shall we go?',
  options: ['Aquarium', 'Planetarium'],
  multiple: false,
  closesAt: null,
};

describe('a typed poll', () => {
  const problemsOf = (part) => checkPoll({ ...DRAFT, ...part }, 1000).problems;

  test('is tidied, and loses its empty options', () => {
    const typed = { question: ' Where shall\nwe go? ', options: ['', 'Aquarium ', ' ', 'Planetarium'] };
    expect(checkPoll({ ...DRAFT, ...typed }, 0).poll).toEqual(DRAFT);
  });

  test('has a question of 1 to 200 characters', () => {
    expect(problemsOf({ question: ' ' }).question).toBe('missing');
    expect(problemsOf({ question: '🚌'.repeat(200) }).question).toBeUndefined();
    expect(problemsOf({ question: 'a'.repeat(201) }).question).toBe('tooLong');
  });

  test('has two options that differ', () => {
    expect(problemsOf({ options: ['', 'Zoo', ''] }).options).toEqual(['missing', undefined, undefined]);
    expect(problemsOf({ options: ['Zoo', 'zoo ', 'a'.repeat(101)] }).options).toEqual([
      undefined,
      'repeat',
      'tooLong',
    ]);
    expect(checkPoll({ ...DRAFT, options: ['Zoo', ''] }, 0).poll).toBeUndefined();
  });

  test('closes at a whole time that is still to come', () => {
    expect([NaN, 1000, 1001].map((closesAt) => problemsOf({ closesAt }).closesAt)).toEqual([
      'missing',
      'past',
      undefined,
    ]);
  });
});

test('a press moves, adds or takes back a mark', () => {
  expect(afterPress(DRAFT, [0], 1)).toEqual([1]);
  expect(afterPress({ ...DRAFT, multiple: true }, [0], 1)).toEqual([0, 1]);
  expect(afterPress(DRAFT, [0], 0)).toEqual([]);
});

describe('a poll in a channel', () => {
  const school = schoolForTests();

  async function ask(part = {}) {
    const { ann, bob } = await school.pair();
    const { chat } = await school.channel(ann, bob);
    const id = await ann.say(chat, '', { poll: { ...DRAFT, ...part } });
    await bob.sync();
    const pollOn = async (device) => (await device.messages(chat))[0]?.poll;
    return { ann, bob, chat, id, pollOn };
  }

  test('a vote that waits offline is marked but not counted, and its voter learns that it came too late', async () => {
    const { ann, bob, chat, id, pollOn } = await ask({ closesAt: school.server.now() + MINUTE });
    await bob.chats.vote(chat, id, [0]);
    await bob.sent();
    bob.client.setNetwork(false);
    await bob.chats.vote(chat, id, [1]);
    expect(await pollOn(bob)).toMatchObject({ voters: [[bob.userId], []], unsent: [1], late: false });

    school.server.advanceClock(MINUTE);
    bob.client.setNetwork(true);
    await bob.sent();
    await ann.sync();
    expect(await pollOn(bob)).toMatchObject({ voters: [[bob.userId], []], unsent: null, late: true });
    expect(await pollOn(ann)).toMatchObject({ voters: [[bob.userId], []], late: false });
  });

  test('a device learns how far its clock is from the server’s', async () => {
    const ann = await school.hire('Ann');
    school.server.advanceClock(5 * HOUR);
    const earliest = school.server.now();
    const asked = Date.now();
    await ann.sync();
    const offset = ann.messenger.clockOffset.getState();
    expect(Date.now() + offset).toBeGreaterThanOrEqual(earliest);
    expect(asked + offset).toBeLessThanOrEqual(school.server.now());
  });

  test('vote on one device, then approve a second: the choice is marked there, and the count is 1', async () => {
    const { bob, chat, id, pollOn } = await ask();
    await bob.chats.vote(chat, id, [1]);
    await bob.sent();
    const tablet = await school.newDevice(bob);
    await bob.sync();
    await bob.messenger.devices.approve(tablet.deviceId);

    await expect.poll(async () => (await pollOn(tablet))?.voters).toEqual([[], [bob.userId]]);
    expect(choiceOf(await pollOn(tablet), bob.userId)).toEqual([1]);
    await tablet.chats.vote(chat, id, [0]);
    await expect.poll(async () => (await pollOn(bob)).voters).toEqual([[bob.userId], []]);
  });

  test('the database holds no poll text, vote, emoji or mention in the clear', async () => {
    const { ann, bob, chat, id, pollOn } = await ask();
    await bob.chats.vote(chat, id, [1]);
    await bob.chats.react(chat, id, '🦑');
    await bob.say(chat, '@Ann octopus?');
    await ann.sync();
    expect((await pollOn(ann)).voters).toEqual([[], [bob.userId]]);

    const dump = await school.server.dumpDatabase();
    const sealed = await school.server.query(
      `select header, ciphertext from entries where conversation_id = '${chat}'`,
    );
    expect(sealed).toHaveLength(4);
    const stored = [
      dump,
      ...sealed.map(({ ciphertext }) => Buffer.from(ciphertext, 'base64url').toString()),
    ].join();
    for (const secret of [
      DRAFT.question,
      ...DRAFT.options,
      '🦑',
      'octopus',
      '"options"',
      '"emoji"',
      '"mentions"',
    ]) {
      expect(stored).not.toContain(secret);
      expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
    }
    expect(sealed.map(({ header }) => header).join()).not.toContain(ann.userId);
    // Nor does a size tell which option, or which emoji.
    expect(new Set(sealed.map(({ ciphertext }) => ciphertext.length)).size).toBe(1);
  });
});
