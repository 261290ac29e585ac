import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from './splitLinks';

test.each([
  ['See example.org/trip.', ['https://example.org/trip']],
  ['(http://example.org/a_(b)) or al@example.org', ['http://example.org/a_(b)', 'mailto:al@example.org']],
  ['z.B. um 8.30 Uhr, plan.pdf', []],
  ['javascript:alert(1) file:///plan.pdf', []],
])('%s', (text, addresses) => {
  expect(splitLinks(text).flatMap(({ href }) => href ?? [])).toEqual(addresses);
});

test('the stretches are the text, whole and in order', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 5 }),
    fc.constantFrom(' ', '\n', 'example.org', 'https://a.example.org/ü'),
  );
  const whole = fc.property(fc.array(piece), (pieces) => {
    expect(
      splitLinks(pieces.join(''))
        .map(({ text }) => text)
        .join(''),
    ).toBe(pieces.join(''));
  });
  fc.assert(whole, { seed: 3 });
});
