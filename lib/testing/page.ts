import { readFileSync } from 'node:fs';
import { JSDOM } from 'jsdom';
import { vi } from 'vitest';

// Importing this gives the web twins the app's own page, with no script run and nothing laid out.

const { window } = new JSDOM(readFileSync('public/index.html'), { url: 'https://chat.school.example/chats' });
vi.stubGlobal('window', window);
for (const name of ['document', 'location', 'history', 'navigator', 'HTMLElement', 'getComputedStyle'])
  vi.stubGlobal(name, window[name]);
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

export function fire(target: EventTarget, type: string, fields = {}) {
  target.dispatchEvent(Object.assign(new window.Event(type, { bubbles: true }), fields));
}

export const addToPage = (tag: string) => document.body.appendChild(document.createElement(tag));
