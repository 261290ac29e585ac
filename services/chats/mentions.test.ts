import { describe, expect, test } from 'vitest';
import { schoolForTests } from '../testing/testSchool';
import { caretAfter, findMentions, nameBeingTyped, startsAsTyped } from './mentions';

const NAMES = [
  'Ada Lovelace',
  'Ada King',
  'Ben Okafor',
  'Ben Okafor-Lee',
  'Zoë Müller',
  'Cleo',
  'Cleo',
  'Jo 🦊',
];
const people = NAMES.map((displayName, index) => ({ id: String(index), displayName }));

test.each([
  ['@Ada Lovelace, is the hall free?', ['@Ada Lovelace=0']],
  ['Ask (@ada  king) or @Ben Okafor’s class', ['@ada  king=1', '@Ben Okafor=2']],
  ['@Ben Okafor-Lee', ['@Ben Okafor-Lee=3']],
  ['@zoe can you?', ['@zoe=4']],
  ['@Zoe\u0308 Mu\u0308ller!', ['@Zoe\u0308 Mu\u0308ller=4']],
  ['@Jo 🦊 hello', ['@Jo 🦊=7']],
  ['@Cleo', ['@Cleo=5,6']],
  ['@Ada, which of you?', []],
  ['@Ada Kingsley and @Cleopatra', []],
  ['Write to office@cleo.example or example.org/@cleo', []],
  ['Meet @ Cleo', []],
])('%j mentions %j', (text, expected) => {
  const found = findMentions(text, people).map(
    ({ start, end, userIds }) => `${text.slice(start, end)}=${userIds}`,
  );
  expect(found).toEqual(expected);
});

test('offers names for what stands between the @ and the caret', () => {
  expect(caretAfter('Hi @mu and more', 'Hi @mul and more')).toBe(7);
  expect(caretAfter('@Ann', '@An')).toBe(3);
  expect(nameBeingTyped('Hi @mul and more', 7)).toEqual({ start: 3, typed: 'mul' });
  expect(['a@b', '@ 5', '@Ada\nnext'].map((text) => nameBeingTyped(text, text.length))).toEqual([
    null,
    null,
    null,
  ]);
  expect(people.filter((person) => startsAsTyped(person, 'mul'))).toEqual([people[4]]);
});

describe('in a channel', () => {
  const school = schoolForTests();

  test('a mention travels with its message, follows an edit, and reaches only members', async () => {
    const { ann, bob } = await school.pair();
    const { chat } = await school.channel(ann, bob);
    const mentions = async () => (await bob.messages(chat))[0]?.mentions;
    const id = await ann.say(chat, '@bob and @Head, look');
    await expect.poll(mentions).toEqual([bob.userId]);
    await ann.chats.edit(chat, id, { text: 'Never mind' });
    await expect.poll(mentions).toEqual([]);
  });
});
