// npm runs this for a pack and for an install from git, which need the built app, but also after every
// install inside a checkout, which does not.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isOwnInstall = !isPacking && process.env.INIT_CWD?.startsWith(process.cwd());

if (!isOwnInstall) {
  // A global install passes its flags on, and the build's tools would end up in the wrong place.
  const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' };
  delete env.npm_config_prefix;
  const run = (line) => execSync(line, { env, stdio: ['ignore', process.stderr, process.stderr] });
  if (!existsSync('node_modules/.bin/tsx')) run('node scripts/install.mjs');
  run('npm run build');
}
