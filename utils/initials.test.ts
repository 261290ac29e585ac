import { expect, test } from 'vitest';
import { initials } from './initials';

test.each([
  ['Ada Lovelace', 'AL'],
  ['anna maria schmidt', 'AS'],
  ['Özlem', 'Ö'],
  ['E\u0301mile Zola', 'E\u0301Z'],
  ['Sam Okoro (Year 4)', 'SO'],
  ['👩🏽‍🏫 Priya Nair', '👩🏽‍🏫'],
  ['🇩🇪Jonas', '🇩🇪'],
  ['', ''],
])('%s gives %s', (name, expected) => {
  expect(initials(name)).toBe(expected);
});
