import { join, resolve } from 'node:path';
import { buildServer } from '@/scripts/build/server';
import { parseMail } from './mailbox';
import { Program } from './processes';

type Env = Record<string, string>;
let built: Promise<string> | undefined;

/** The command line as it ships, built from the present sources where it can find its packages. */
function builtCommand() {
  const folder = resolve('node_modules/.cache', `server-${process.env.VITEST_POOL_ID ?? 'bench'}`, 'server');
  return (built ??= buildServer(folder).then(() => join(folder, 'main.mjs')));
}

async function launch(args: string[], env: Env, nodeOptions: string[] = []) {
  return new Program(process.execPath, [...nodeOptions, await builtCommand(), ...args], {
    env: { NODE_ENV: 'production', PORT: '0', RATE_LIMIT_FACTOR: '10000', ...env },
  });
}

export async function runCommand(args: string[], env: Env = {}) {
  const program = await launch(args, env);
  return { status: await program.ended, output: program.output };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

export async function startServerProcess(
  env: Env,
  { args = [] as string[], nodeOptions = [] as string[] } = {},
) {
  const program = await launch(args, env, nodeOptions);
  const port = await program.until(
    () => program.output.match(/is running at http:\/\/localhost:(\d+)\n/)?.[1],
  );
  const used = new Set<string>();

  return Object.assign(program, {
    port,
    url: `http://127.0.0.1:${port}`,
    setupToken: program.output.match(/\/setup#([\w-]{43})/)?.[1] as string,

    /** Waits for a printed sign-in mail to this address that no earlier call has given. */
    async signInMail(to: string) {
      const token = await program.until(() =>
        program.output
          .split('\nMail to ')
          .filter((text) => text.startsWith(`${to}:`))
          .map((text) => parseMail({ to, subject: '', text }).token)
          .find((candidate) => candidate && !used.has(candidate)),
      );
      used.add(token);
      return { token };
    },
  });
}
