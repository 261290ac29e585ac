import { useEffect, useMemo, useState } from 'react';
import { LARGE_TEXT_SCALE } from '@/constants/theme';
import type { Language } from '@/types/fields';
import { hyphenateWords } from '@/utils/hyphenateWords';

/** `maxScale` is for a text that grows less than the rest. */
export type Hyphenate = (text: string, maxScale?: number) => string;

/** So many letters surely fit on a small phone's line, at the usual text size. */
const LETTERS_PER_LINE = 28;

/** They are large, so only someone with large text fetches them. */
const PATTERNS = { de: () => import('hyphen/de-1996'), en: () => import('hyphen/en-us') };

/**
 * Puts soft hyphens into words that may be too long for a line. Not left to the platform: React Native
 * has no hyphenation on iOS, and some browsers come without dictionaries.
 */
export function useHyphenation(language: Language, textScale: number): Hyphenate | undefined {
  const [loaded, setLoaded] = useState<Partial<Record<Language, (word: string) => string>>>({});
  const wanted = textScale >= LARGE_TEXT_SCALE;
  useEffect(() => {
    if (!wanted) return;
    PATTERNS[language]().then(
      ({ hyphenateSync }) => setLoaded((held) => ({ ...held, [language]: hyphenateSync })),
      // Without them, a long word still wraps.
      () => undefined,
    );
  }, [wanted, language]);

  const hyphenate = wanted ? loaded[language] : undefined;
  return useMemo(
    () =>
      hyphenate &&
      ((text, maxScale = textScale) =>
        hyphenateWords(text, LETTERS_PER_LINE / Math.min(textScale, maxScale), hyphenate)),
    [hyphenate, textScale],
  );
}
