import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const scratchFolder = () => mkdtemp(join(tmpdir(), 'school-staff-messaging-'));

/** For programs that cannot be told to choose their own. */
export async function freePorts(count: number) {
  const probes = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => (probe.address() as AddressInfo).port);
  await Promise.all(probes.map((probe) => new Promise((resolve) => probe.close(resolve))));
  return ports;
}

/** A child process, with everything that it has printed. */
export class Program {
  readonly child: ChildProcess;
  readonly ended: Promise<number | null>;
  output = '';
  private hasEnded = false;

  constructor(command: string, args: string[], options: SpawnOptions = {}) {
    this.child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream!.setEncoding('utf8').on('data', (text) => (this.output += text));
    }
    this.child.on('error', (error) => (this.output += error.message));
    this.ended = new Promise((resolve) => this.child.on('close', resolve));
    void this.ended.then(() => (this.hasEnded = true));
  }

  /** Tries until `attempt` gives something. Fails with the program's output if it ends or takes a minute. */
  async until<Result>(attempt: () => Result | Promise<Result>): Promise<NonNullable<Result>> {
    for (
      const deadline = Date.now() + 60_000;
      !this.hasEnded && Date.now() < deadline;
      await setTimeout(20)
    ) {
      const result = await Promise.resolve()
        .then(attempt)
        .catch(() => null);
      if (result) return result;
    }
    throw new Error(`${this.child.spawnfile} did not get there:\n${this.output.slice(-3000)}`);
  }

  stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child.kill(signal);
    return this.ended;
  }
}
