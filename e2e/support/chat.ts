import type { Locator, Page } from '@playwright/test';
import type { TestDevice } from '@/services/testing/testDevice';
import { answer, button, openChat, type School } from './school';

export const log = (page: Page) => page.getByRole('log');
export const messages = (page: Page) => log(page).getByRole('article');
/** By its own text, not by a quote in it. */
export const message = (page: Page, text: string) =>
  log(page).getByRole('article', { name: new RegExp(`^[^:]+: ${text.replace(/[^\w ]/g, '\\$&')}[.]? `) });
export const mark = (bubble: Locator, name: string) => bubble.getByRole('img', { name, exact: true });
export const menu = (page: Page) => page.getByRole('dialog', { name: 'Message actions' });

/** What a screen reader says of each message, in the page's order. */
export const spoken = (page: Page) =>
  messages(page).evaluateAll((all) => all.map((one) => one.getAttribute('aria-label')!));

export async function choose(page: Page, text: string, action: string) {
  await message(page, text).getByRole('button', { name: 'Message actions' }).click();
  await menu(page).getByRole('button', { name: action, exact: true }).click();
}

export async function deleteMessage(page: Page, text: string) {
  await choose(page, text, 'Delete');
  await answer(page, 'Delete this message?', 'Delete');
}

export const goHome = (page: Page) => button(page, 'Back').click();

/** Headless Chromium never hides a tab by itself. */
export function setTabHidden(page: Page, hidden: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
}

/** Ada has her chat with Ben open, and Ben is on Home. */
export async function twoColleagues(school: School) {
  const [ada, ben] = await school.colleagues('Ada Lovelace', 'Ben Okafor');
  await openChat(ada, ben);
  return { ada, ben };
}

export async function sayAll(device: TestDevice, chat: string, texts: string[]) {
  for (const text of texts) await device.chats.send(chat, { text });
  await device.sent();
}

export const notes = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, offset) => `Note ${from + offset}`);
