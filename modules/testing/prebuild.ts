import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll } from 'vitest';

export const named = (nodes, removed = false) =>
  nodes.filter(({ $ }) => ($['tools:node'] === 'remove') === removed).map(({ $ }) => $['android:name']);

/** Writes the native projects in a copy, for a file's tests to read. Nothing is compiled, and no SDK is needed. */
export async function prebuild(settings = {}) {
  const root = await mkdtemp(join(tmpdir(), 'prebuild-'));
  afterAll(() => rm(root, { recursive: true }));
  for (const path of ['package.json', 'app.config.ts', 'assets', 'modules']) {
    await cp(path, join(root, path), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(root, 'node_modules'));

  const unset = { APP_ID: '', APP_VARIANT: '', SERVER_URL: '' };
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...unset, ...settings };
  const run = async (command, ...args) =>
    (await promisify(execFile)(resolve('node_modules/.bin', command), args, { cwd: root, env })).stdout;
  await run('expo', 'prebuild', '--no-install');

  const path = join(root, 'android/app/src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  return {
    root,
    run,
    manifest: manifest as any,
    application: manifest.application![0] as any,
    read: (file) => readFile(join(root, file), 'utf8'),
    linked: async (platform, command = 'resolve') =>
      JSON.parse(await run('expo-modules-autolinking', command, '--platform', platform, '--json')),
  };
}
