import { LIMITS } from '@/constants/limits';
import { currentTexts } from '@/contexts/appearance';
import { Name } from '@/types/fields';

/** A typed name as the server will take it, or what to say beside its field. */
export function checkName(typed: string, ifMissing: string): { name?: string; error?: string } {
  const { data, error } = Name.safeParse(typed);
  if (!error) return { name: data };
  const tooLong = error.issues.some(({ code }) => code === 'too_big');
  return { error: tooLong ? currentTexts().failures.tooLong(LIMITS.nameLength) : ifMissing };
}
