import { execSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildImageWorkers } from './imageWorkers';
import { buildServiceWorker } from './serviceWorker';
import { filesUnder } from './upToDate';

const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|wasm|ttf|bin)$/;
// Levels above 9 take ten times as long, and every first start would wait for them.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

export async function buildWebApp(folder: string): Promise<void> {
  execSync(`npx expo export --platform web --output-dir ${folder}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await buildImageWorkers(folder);
  await buildServiceWorker(folder);
  const compressible = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(compressible.map(precompress));
}
