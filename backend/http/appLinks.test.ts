import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { startTestServer } from '../testing/testServer';

test("phones are told which apps may open the server's sign-in links", async () => {
  const env = {
    IOS_APP_ID: 'ABCDE12345.example.school.chat',
    ANDROID_APP_ID: 'example.school.chat',
    ANDROID_CERT_SHA256: Array(32).fill('ab').join(':'),
  };
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();

  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: [env.IOS_APP_ID], components: [{ '/': '/sign-in' }] },
  ]);
  expect((await read('assetlinks.json'))[0].target).toMatchObject({
    package_name: env.ANDROID_APP_ID,
    sha256_cert_fingerprints: [env.ANDROID_CERT_SHA256.toUpperCase()],
  });
});

test('an app id with no team, or no certificate, is refused at the start', () => {
  expect(() => readSettings({ IOS_APP_ID: 'example.school.chat' })).toThrow(/IOS_APP_ID must/);
  expect(() => readSettings({ ANDROID_APP_ID: 'example.school.chat' })).toThrow(/ANDROID_CERT_SHA256 must/);
});
