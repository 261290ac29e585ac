import type { Page } from '@playwright/test';

/** A page of the app's origin that does not start the app. */
const BLANK = '/health';

/** Must come before the app makes its key, which is otherwise not readable. */
export function letKeysBeExported(page: Page) {
  return page.context().addInitScript(() => {
    if (!isSecureContext) return;
    const generate = crypto.subtle.generateKey.bind(crypto.subtle);
    crypto.subtle.generateKey = (algorithm, _extractable, uses) => generate(algorithm, true, uses);
  });
}

/** All that the site keeps in IndexedDB and localStorage, as JSON. */
export async function exportStore(page: Page) {
  await page.goto(BLANK);
  return page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const pack = async (value) => {
      if (value instanceof CryptoKey)
        return { as: 'key', bytes: [...new Uint8Array(await crypto.subtle.exportKey('raw', value))] };
      if (value instanceof Blob) return { as: 'blob', bytes: [...new Uint8Array(await value.arrayBuffer())] };
      if (value instanceof ArrayBuffer) return { as: 'buffer', bytes: [...new Uint8Array(value)] };
      if (value instanceof Uint8Array) return { as: 'bytes', bytes: [...value] };
      if (typeof value !== 'object') return { as: 'plain', value };
      const fields = await Promise.all(
        Object.entries(value).map(async ([name, field]) => [name, await pack(field)]),
      );
      return { as: 'object', fields };
    };

    const databases = [];
    for (const { name, version } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name!));
      const stores = {};
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
        stores[storeName] = await Promise.all(
          keys.map(async (key, index) => [key, await pack(values[index])]),
        );
      }
      databases.push({ name, version, stores });
    }
    return JSON.stringify({ savedAt: Date.now(), notes: { ...localStorage }, databases });
  });
}

export async function importStore(page: Page, json: string) {
  await page.goto(BLANK);
  await page.evaluate(async (text) => {
    const unpack = async ({ as, bytes, value, fields }) => {
      const binary = new Uint8Array(bytes ?? []);
      if (as === 'key')
        return crypto.subtle.importKey('raw', binary, 'AES-GCM', false, ['encrypt', 'decrypt']);
      if (as !== 'object')
        return { blob: new Blob([binary]), buffer: binary.buffer, bytes: binary, plain: value }[as];
      return Object.fromEntries(
        await Promise.all(fields.map(async ([name, field]) => [name, await unpack(field)])),
      );
    };

    const { notes, databases } = JSON.parse(text);
    Object.assign(localStorage, notes);
    for (const { name, version, stores } of databases) {
      const unpacked = await Promise.all(
        Object.entries(stores).map(async ([storeName, records]) => ({
          storeName,
          records: await Promise.all(records.map(async ([key, value]) => [key, await unpack(value)])),
        })),
      );
      const opening = indexedDB.open(name, version);
      opening.onupgradeneeded = () => {
        for (const { storeName, records } of unpacked) {
          const store = opening.result.createObjectStore(storeName);
          for (const [key, value] of records) store.put(value, key);
        }
      };
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result.close();
    }
  }, json);
}
