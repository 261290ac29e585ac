import { Email } from '@/types/fields';

export type PastedAddresses = { emails: string[]; repeats: string[]; invalid: string[] };

/** Words without an `@` are names, titles and headers, and are passed over. */
export function readAddresses(pasted: string): PastedAddresses {
  const [emails, repeats, invalid] = [new Set<string>(), new Set<string>(), new Set<string>()];
  for (const word of pasted.normalize('NFKC').split(/[\s,;:<>()[\]"|]+/)) {
    if (!word.includes('@')) continue;
    const email = Email.safeParse(word.replace(/^'|['.]$/g, '')).data;
    if (email) (emails.has(email) ? repeats : emails).add(email);
    else invalid.add(word);
  }
  return { emails: [...emails], repeats: [...repeats], invalid: [...invalid] };
}
