import fc from 'fast-check';
import { hyphenateSync } from 'hyphen/de-1996';
import { hyphenateSync as inEnglish } from 'hyphen/en-us';
import { expect, test } from 'vitest';
import { hyphenateWords } from './hyphenateWords';

const shown = (text) => hyphenateWords(text, 8, hyphenateSync).replaceAll('\u00AD', '·');

test('long words may break between their syllables', () => {
  expect(shown('Heute: „Elternabend“, E-Mail-Anmeldung!')).toBe(
    'Heute: „El·tern·abend“, E-Mail-An·mel·dung!',
  );
});

test.each([
  'sekretariat@schule.example',
  'https://schule.example/elternabend',
  'Stundenplan.pdf',
  'ab'.repeat(40),
])('a hyphen would falsify %s', (text) => expect(shown(text)).toBe(text));

test.each([hyphenateSync, inEnglish])('any text gains soft hyphens and nothing else', (hyphenate) => {
  const awkward = fc.constantFrom(
    'hasOwnProperty',
    'constructor',
    'İİstanbullular',
    'Straßenfest',
    '𝒜𝒜𝒜𝒜𝒜',
    ' ',
  );
  const texts = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 3 })) });
  const plain = (text) => text.replaceAll('\u00AD', '');
  fc.assert(
    fc.property(texts, (text) => plain(hyphenateWords(text, 8, hyphenate)) === plain(text)),
    { seed: 1, examples: [['hasOwnProperty constructor isPrototypeOf Elternabend']] },
  );
});
