import { expect, test } from 'vitest';
import { chat } from '@/constants/translations/chat';
import { emojiIn, findEmoji, inTone } from './catalogue';

test.each(['thumbs up', 'DAUMEN hoch', '+1'])('"%s" finds the thumbs up', (query) => {
  expect(findEmoji(query).map(({ emoji }) => emoji)).toContain('👍');
});

test('each quick emoji is the very same text in the picker, so that reactions add up', () => {
  for (const emoji of Object.keys(chat.en.quickEmoji))
    expect(findEmoji(emoji).map((hit) => hit.emoji)).toContain(emoji);
});

test('a skin tone applies where there is one', () => {
  expect([emojiIn('people')[0], emojiIn('smileys')[0]].map((entry) => inTone(entry, 5).emoji)).toEqual([
    '👋🏿',
    '😀',
  ]);
});
