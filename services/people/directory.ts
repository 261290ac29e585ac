import type { JobRole } from '@/types/people';
import { foldText, matcherFor } from '@/utils/foldText';
import type { Colleague, KnownSchool } from '../storage/state';

export type Listing = {
  person: Colleague;
  /** The job role and, where another member has the same name, the address that tells them apart. */
  subtitle: string;
  /** Folded, for `searchDirectory`. */
  words: string;
};

/** Every active member, by name. */
export function directoryOf(school: KnownSchool | undefined, roleNames: Record<JobRole, string>): Listing[] {
  const named = Object.values(school?.people ?? {})
    .filter(({ status }) => status === 'active')
    .map((person) => ({ person, name: foldText(person.displayName) }));
  const bearers = new Map<string, number>();
  for (const { name } of named) bearers.set(name, (bearers.get(name) ?? 0) + 1);

  const { compare } = new Intl.Collator();
  return named
    .sort((one, other) => compare(one.name, other.name) || compare(one.person.email, other.person.email))
    .map(({ person, name }) => {
      const role = roleNames[person.jobRole];
      const subtitle = bearers.get(name) === 1 ? role : `${role} · ${person.email}`;
      return { person, subtitle, words: `${name} ${foldText(subtitle)}` };
    });
}

/** By name or job role, or by a whole address. */
export function searchDirectory(directory: Listing[], query: string): Listing[] {
  const matches = matcherFor(query);
  const address = foldText(query).trim();
  return directory.filter(({ person, words }) => matches(words) || person.email === address);
}
