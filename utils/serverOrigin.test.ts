import { expect, test } from 'vitest';
import { serverOrigin } from './serverOrigin';

test.each([
  ['chat.school.example', 'https://chat.school.example'],
  [' Chat.School.example/ ', 'https://chat.school.example'],
  ['<https://chat.school.example:8443/sign-in#abc>', 'https://chat.school.example:8443'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['http://chat.school.example', null],
  ['ada@school.example', null],
  ['', null],
])('"%s" names %s', (typed, origin) => {
  expect(serverOrigin(typed)).toBe(origin);
});
