import { expect, test } from 'vitest';
import { aroundMatch } from './aroundMatch';

const TEXT = 'The coach leaves at nine and we stop at the Café on the way';

test.each([
  ['cafe', '… stop at the Café on the way'],
  ['way COACH', TEXT],
  ['a file name', TEXT],
])('for "%s" the excerpt is "%s"', (query, excerpt) => {
  expect(aroundMatch(TEXT, query)).toBe(excerpt);
});
