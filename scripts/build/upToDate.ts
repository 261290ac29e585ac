import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const IS_TEST = /\.test\.tsx?$|[\\/]testing[\\/]/;

export function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.filter((source) => existsSync(source)).flatMap(filesUnder)) {
    if (!IS_TEST.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds `folder` afresh, unless it was last built from these same sources. */
export async function unlessUpToDate(
  folder: string,
  sources: string[],
  build: (folder: string) => Promise<void>,
): Promise<void> {
  const stamp = `${folder}.sources`;
  const current = fingerprint(sources);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  console.log(`Building ${folder}…`);
  for (const path of [stamp, folder]) rmSync(path, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, current);
}
