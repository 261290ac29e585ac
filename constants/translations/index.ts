import { attachments } from './attachments';
import { chat } from './chat';
import { common } from './common';
import { conversationPicker } from './conversationPicker';
import { dates } from './dates';
import { entrance } from './entrance';
import { failures } from './failures';
import { forms } from './forms';
import { polls } from './polls';
import { previews } from './previews';
import { teams } from './teams';

const AREAS = {
  // One line per area, in alphabetical order.
  attachments,
  chat,
  common,
  conversationPicker,
  dates,
  entrance,
  failures,
  forms,
  polls,
  previews,
  teams,
};

export type Texts = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] };

const textsIn = (language: 'en' | 'de'): Texts =>
  Object.fromEntries(Object.entries(AREAS).map(([name, area]) => [name, area[language]])) as Texts;

export const TEXTS = { en: textsIn('en'), de: textsIn('de') };
