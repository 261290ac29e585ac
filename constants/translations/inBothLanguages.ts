/** The German texts must have exactly the English ones' keys and arguments. */
export function inBothLanguages<Area>(en: Area, de: NoInfer<Area>): { en: Area; de: Area } {
  return { en, de };
}
