import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '@/components/form';
import { useTexts } from '@/contexts/appearance';
import { Email } from '@/types/fields';

/** Also takes an address as mail programs copy it: `Ada <ada@school.org>`, or with `mailto:`. */
export function readEmail(typed: string): string | undefined {
  return Email.safeParse((/<(.*)>/.exec(typed)?.[1] ?? typed).replace(/^\s*mailto:/i, '')).data;
}

export function EmailField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactNode {
  const { entrance } = useTexts();
  return (
    <TextField
      label={entrance.email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
}
