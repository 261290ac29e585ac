import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { WORKER_FOLDER } from '@/lib/imaging/workerCalls';

/** The face finder and the HEIC decoder, which the web app loads from its own server on first use. */
export async function buildImageWorkers(webFolder: string): Promise<void> {
  const folder = join(webFolder, WORKER_FOLDER);
  await build({
    entryPoints: { heicDecoder: 'lib/imaging/heicDecoder.worker.ts' },
    outdir: folder,
    bundle: true,
    minify: true,
    // Emscripten's output asks for these only under Node.
    external: ['fs', 'path', 'crypto', 'os', 'worker_threads', 'perf_hooks', 'node:*'],
    logLevel: 'error',
  });
  await cp('node_modules/libheif-js/libheif-wasm/LICENSE', join(folder, 'heicDecoder.LICENSE.txt'));
}
