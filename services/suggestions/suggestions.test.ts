import { expect, test } from 'vitest';
import { promptFor, suggestReplies } from './suggestions';

const message = (text: string, more = {}): any => ({
  type: 'message',
  status: 'readable',
  own: false,
  text,
  ...more,
});

const suggested = (answer: string) =>
  suggestReplies(
    { isReady: async () => true, answer: async () => answer },
    { prompt: '[]', language: 'en' },
    new AbortController().signal,
  );

test.each([
  '["Yes", "No, sorry", "10 is fine"]',
  'Here you are:\n```json\n[\n "Yes",\n "No,\\nsorry",\n "Yes", "10 is fine", "A fourth"\n]\n```',
  'Three replies:\r\n\r\n1. "Yes"\r\n2) No, sorry\r\n- „10 is fine“',
  '[\n"Yes",\n"No, sorry",\n"10 is fine",\n]',
])('three replies are read from %j', async (answer) => {
  expect(await suggested(answer)).toEqual(['Yes', 'No, sorry', '10 is fine']);
});

test.each(['', 'I cannot help with that.', '["Yes", "Yes", "No"]', `["Yes", "No", "${'long '.repeat(40)}"]`])(
  'nothing is suggested, or filled in, for %j',
  async (answer) => expect(await suggested(answer)).toEqual([]),
);

test('only a received text is answered', () => {
  const question = message('Can you cover 4B?');
  expect(promptFor([question, { type: 'notice' } as any])).toContain('Can you cover 4B?');
  for (const last of [message('Yes', { own: true }), message(''), message('', { status: 'deleted' })])
    expect(promptFor([question, last])).toBeNull();
  expect(promptFor([])).toBeNull();
});

test('the model sees a bounded part of a long chat, cut between characters', () => {
  const shown = JSON.parse(promptFor(Array(200).fill(message(`a${'🚌'.repeat(4000)}`)))!);
  expect(shown).toEqual(Array(6).fill({ from: 'colleague', text: `a${'🚌'.repeat(499)}` }));
});
