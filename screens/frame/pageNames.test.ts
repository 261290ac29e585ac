import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { TEXTS } from '@/constants/translations';
import { pageNameOf } from './pageNames';

test('every route has a name, and an unknown address says that it is one', () => {
  const paths = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx$/.test(file) && !/[_+]/.test(file))
    .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  const unnamed = [...paths, '/nowhere'].filter(
    (path) => pageNameOf(path, TEXTS.en) === 'There is no such page',
  );
  expect(paths).toContain('/chat/[id]');
  expect(unnamed).toEqual(['/nowhere']);
});
