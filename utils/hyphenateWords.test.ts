import { hyphenateSync } from 'hyphen/de-1996';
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
