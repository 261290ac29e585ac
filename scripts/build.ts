import { buildServer } from './build/server';
import { unlessUpToDate } from './build/upToDate';
import { buildWebApp } from './build/webApp';

const SHARED_SOURCES = ['types', 'constants', 'utils', 'scripts/build', 'package-lock.json'];
const APP_SOURCES = [
  'app',
  'screens',
  'components',
  'contexts',
  'lib',
  'services',
  'modules',
  'assets',
  'public',
];
const APP_CONFIG = ['index.ts', 'app.config.ts', 'metro.config.js', 'babel.config.js'];

async function build(): Promise<void> {
  await unlessUpToDate('dist/server', [...SHARED_SOURCES, 'backend'], buildServer);
  await unlessUpToDate('dist/web', [...SHARED_SOURCES, ...APP_SOURCES, ...APP_CONFIG], buildWebApp);
}

void build();
