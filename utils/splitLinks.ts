import { find } from 'linkifyjs';

/** A stretch of a text. With `href`, it is a link. */
export type Stretch = { text: string; href?: string };

const OPENS_SAFELY = /^(https?|mailto):/i;
/** The link finder takes a while to start, and most messages don't need it. */
const MAY_HOLD_LINK = /\S\.\S|:\/\//;

export function splitLinks(text: string): Stretch[] {
  const links = MAY_HOLD_LINK.test(text) ? find(text, { defaultProtocol: 'https' }) : [];
  const stretches: Stretch[] = [];
  let done = 0;
  for (const { start, end, href } of links.filter((link) => OPENS_SAFELY.test(link.href))) {
    stretches.push({ text: text.slice(done, start) }, { text: text.slice(start, end), href });
    done = end;
  }
  return [...stretches, { text: text.slice(done) }].filter((stretch) => stretch.text);
}
