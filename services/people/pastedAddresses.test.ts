import { expect, test } from 'vitest';
import { readAddresses } from './pastedAddresses';

test('a pasted list names its repeats and its invalid addresses', () => {
  expect(readAddresses('Al <a@example.org>; A@example.org\tb@example.org\nc@')).toEqual({
    emails: ['a@example.org', 'b@example.org'],
    repeats: ['a@example.org'],
    invalid: ['c@'],
  });
});

test('cells from a spreadsheet give the same as a clean list', () => {
  const cells =
    'Staff 2027\t\r\n\t\r\nName\tEmail\r\n"O’Neil, Al"\ta@example.org\u00A0\r\n\r\nBo\tmailto:b@example.org\r\n';
  expect(readAddresses(cells)).toEqual(readAddresses('a@example.org, b@example.org'));
});
