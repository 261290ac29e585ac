import { readdirSync, readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { importStore } from './releases/browserStore';
import { saved } from './support/attachments';
import { boxes, shownPhoto, tiles } from './support/camera';
import { mark, message } from './support/chat';
import { expect, field, row, test } from './support/fixtures';

const STORES = 'e2e/releases/stores';

for (const name of readdirSync(STORES)) {
  test(`the browser store in ${name} still opens, whole`, async ({ page }) => {
    const json = brotliDecompressSync(readFileSync(`${STORES}/${name}`)).toString();
    await importStore(page, json);
    // Its server is long gone, and its class photo must not have expired.
    await page.route('**/*', (route) =>
      route.request().resourceType() === 'xhr' ? route.abort() : route.fallback(),
    );
    await page.clock.setSystemTime(JSON.parse(json).savedAt);

    await page.goto('/');
    await field(page, 'Search').fill('room');
    await page.getByRole('button', { name: /Room 5/ }).click();
    await expect(message(page, 'Room 5')).toContainText('👍');
    await expect(message(page, 'Message deleted')).toBeVisible();
    await expect(mark(message(page, 'Still waiting'), 'Waiting to send')).toBeVisible();
    await expect(field(page, 'Message')).toHaveValue('Half a thought');
    expect(String((await saved(row(page, 'Save trip.txt'))).bytes)).toBe('Pack a lunch');

    await page.goto('/camera/vault');
    await tiles(page).click();
    await expect(shownPhoto(page)).toBeVisible();
    await expect(boxes(page)).toHaveCount(1);
  });
}
