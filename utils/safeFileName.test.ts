import fc from 'fast-check';
import { expect, test } from 'vitest';
import { safeFileName } from './safeFileName';

test.each([
  ['Elternbrief Klasse 4b (März).pdf', 'Elternbrief Klasse 4b (März).pdf'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['C:\\Users\\a.docx', 'C__Users_a.docx'],
  ['report\u202efdp.exe', 'reportfdp.exe'],
  ['two\nlines.txt', 'two_lines.txt'],
  ['.profile', 'profile'],
  ['run.exe. ', 'run.exe'],
  ['con.txt', '_con.txt'],
  ['👩‍🏫.txt', '👩‍🏫.txt'],
  ['..', 'file'],
  [`${'ü'.repeat(250)}.xlsx`, `${'ü'.repeat(117)}.xlsx`],
])('%j is saved as %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test('any text gives one short name, which stays as it is when it is cleaned again', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const safe = safeFileName(name);
      expect(safe).toMatch(/^[^./\\\0][^/\\\0]*$/);
      expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(240);
      expect(safeFileName(safe)).toBe(safe);
    }),
    { seed: 1 },
  );
});
