/** Anything longer is no word, and is left to break where it must. */
const LONGEST_WORD = 64;
/** Letters with only punctuation around and dashes between them: no address, link, file name or code. */
const PROSE = /^\p{P}*\p{L}+(-\p{L}+)*\p{P}*$/u;

/** Applies `hyphenate` to each word that has at least `shortest` letters. */
export function hyphenateWords(text: string, shortest: number, hyphenate: (word: string) => string): string {
  return text.replace(/\S+/g, (chunk) =>
    chunk.length <= LONGEST_WORD && PROSE.test(chunk)
      ? chunk.replace(/\p{L}+/gu, (word) => (word.length < shortest ? word : hyphenate(word)))
      : chunk,
  );
}
