import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { parseMail } from '@/backend/testing/mailbox';

function readMail(file: string) {
  const [head, ...body] = readFileSync(file, 'utf8').replace(/\r/g, '').split('\n\n');
  const quotedPrintable = body.join('\n\n').replace(/=\n/g, '');
  const text = decodeURIComponent(quotedPrintable.replace(/%/g, '%25').replace(/=([0-9A-F]{2})/g, '%$1'));
  const header = (name: string) => new RegExp(`^${name}:\\s+(.*)`, 'm').exec(head)?.[1] ?? '';
  return parseMail({ to: header('To'), subject: header('Subject'), text });
}

/** The built server, as an operator starts it, on a free port and a folder of its own. */
export class Server {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'school-e2e-'));
  /** All that it has printed. */
  output = '';
  url = '';
  setupToken = '';
  private process?: ChildProcess;
  private readonly takenMails = new Set<string>();

  /** After `stop`, it comes back at the same address. */
  async start() {
    const PORT = this.url ? new URL(this.url).port : '0';
    const child = spawn(process.execPath, [process.env.INSTALLED_SERVER ?? 'dist/server/main.mjs'], {
      // None of the settings of whoever runs the tests, such as a real DATABASE_URL.
      env: { PATH: process.env.PATH, PORT, DATA_DIR: this.dataDir, RATE_LIMIT_FACTOR: '100' },
    });
    this.process = child;
    const printedBefore = this.output.length;
    await new Promise<void>((resolve, reject) => {
      child.on('close', () => reject(new Error(`The server ended. Is it built?\n${this.output}`)));
      child.stderr.on('data', (chunk) => (this.output += chunk));
      child.stdout.on('data', (chunk) => {
        this.output += chunk;
        const address = /running at (\S+)\n/.exec(this.output.slice(printedBefore));
        if (!address) return;
        this.url = address[1];
        resolve();
      });
    });
    this.setupToken = /\/setup#(\S+)/.exec(this.output)?.[1] ?? '';
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    const child = this.process;
    if (child?.kill(signal)) await once(child, 'close');
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async discard() {
    await this.stop('SIGKILL');
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  /** Waits for a sign-in mail to this address that has not been taken yet. */
  async signInMail(to: string) {
    const outbox = join(this.dataDir, 'outbox');
    const find = () =>
      (existsSync(outbox) ? readdirSync(outbox) : [])
        .filter((name) => name.endsWith('.eml') && !this.takenMails.has(name))
        .map((name) => ({ name, ...readMail(join(outbox, name)) }))
        .find((mail) => mail.to === to && mail.token);
    await expect.poll(find, { message: `a sign-in mail to ${to}`, intervals: [25] }).toBeTruthy();
    const { name, token, code } = find()!;
    this.takenMails.add(name);
    return { token: token!, code: code!, link: `${this.url}/sign-in#${token}` };
  }
}
