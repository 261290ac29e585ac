import { execSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MEGABYTE } from '../constants/limits';

// Exports the iOS and Android bundles, which catches imports and syntax that only the web accepts.

type Metadata = { fileMetadata: Record<string, { bundle: string }> };

const PLATFORMS = ['ios', 'android'];
// Hermes's compiler has no build for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

mkdirSync('dist', { recursive: true });
const folder = mkdtempSync(join('dist', 'phones-'));
try {
  const options = [...PLATFORMS.map((name) => `--platform ${name}`), hasCompiler ? '' : '--no-bytecode'];
  execSync(`npx expo export ${options.join(' ')} --output-dir ${folder}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')) as Metadata;
  for (const name of PLATFORMS) {
    const bundle = fileMetadata[name]?.bundle;
    if (!bundle) throw new Error(`No ${name} bundle was written.`);
    console.log(
      `The ${name} bundle builds: ${(statSync(join(folder, bundle)).size / MEGABYTE).toFixed(1)} MB`,
    );
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
