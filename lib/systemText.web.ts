const DEFAULT_FONT_SIZE = 16;
const wanted = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

/** Sizes in pixels ignore the browser's font setting, so the app applies it. */
export function useSystemTextScale(): { wanted: number; applied: number } {
  return { wanted, applied: 1 };
}
