import { expect, test } from 'vitest';
import { TEXTS } from '@/constants/translations';
import { directoryOf, searchDirectory } from './directory';

const person = (id, displayName, jobRole, status = 'active') => [
  id,
  { id, displayName, jobRole, status, email: `${id}@school.example` },
];
const people = Object.fromEntries([
  person('zoe', 'Zoë Müller', 'office'),
  person('sam2', 'sam lee', 'teacher'),
  person('sam1', 'Sam Lee', 'teacher'),
  person('emile', 'Émile Roux', 'inclusionLead'),
  person('gone', 'Zoe Muller', 'teacher', 'removed'),
]);
const directory = directoryOf({ version: 1, people }, TEXTS.en.common.jobRoles);

test('lists active members by name, and tells only namesakes apart by their address', () => {
  expect(directory.map(({ subtitle }) => subtitle)).toEqual([
    'Inclusion lead',
    'Teacher · sam1@school.example',
    'Teacher · sam2@school.example',
    'Office staff',
  ]);
});

test.each([
  ['muller ZOE', ['zoe']],
  ['inclusion', ['emile']],
  ['lee teach', ['sam1', 'sam2']],
  [' Emile@school.example ', ['emile']],
  ['nobody', []],
])('"%s" finds %j', (query, ids) => {
  expect(searchDirectory(directory, query).map((listing) => listing.person.id)).toEqual(ids);
});
