import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { dates } from './dates';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterAll(() => void vi.unstubAllEnvs());

// The clocks went forward in Berlin on the day before.
const NOW = Date.parse('2026-03-30T06:00Z');

test.each([
  ['2026-03-29T23:30Z', '01:30', 'Today', 'Heute'],
  ['2026-03-28T23:30Z', 'Yesterday', 'Yesterday', 'Gestern'],
  ['2026-03-24T12:00Z', 'Tuesday', 'Tuesday 24 March', 'Dienstag, 24. März'],
  ['2026-03-23T12:00Z', '23 Mar 2026', 'Monday 23 March', 'Montag, 23. März'],
  ['2025-12-31T12:00Z', '31 Dec 2025', '31 December 2025', '31. Dezember 2025'],
])('%s is "%s" on a row and "%s" on a day line', (moment, brief, day, german) => {
  const at = Date.parse(moment);
  expect([dates.en.brief(at, NOW), dates.en.day(at, NOW), dates.de.day(at, NOW)]).toEqual([
    brief,
    day,
    german,
  ]);
});
