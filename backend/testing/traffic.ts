import { setTimeout } from 'node:timers/promises';
import { expect } from 'vitest';
import { type Actor, cipher } from './actor';

/** What a client tries again, under the same id. */
const mayPass = (error) => !error.refusal || error.refusal.code === 'unavailable';

/** Several people write into one conversation without a pause, one entry in flight each. */
export class Traffic {
  readonly ticked: { sender: Actor; id: string; position: number }[] = [];
  /** The code that ended a sender's run. */
  readonly refused = new Map<Actor, string>();
  failedTries = 0;
  private running = true;
  private readonly senders: Promise<void>[];

  constructor(
    private readonly conversationId: string,
    senders: Actor[],
  ) {
    this.senders = senders.map((sender) => this.write(sender));
  }

  private async write(sender: Actor) {
    for (let id = cipher.randomText(16); this.running;) {
      try {
        const { position } = await sender.send(this.conversationId, { id });
        this.ticked.push({ sender, id, position });
        id = cipher.randomText(16);
      } catch (error: any) {
        if (!mayPass(error)) return void this.refused.set(sender, error.refusal.code);
        this.failedTries++;
        await setTimeout(20);
      }
    }
  }

  /** Waits until this many more entries have their tick. */
  async flows(count = 50) {
    const goal = this.ticked.length + count;
    await expect.poll(() => this.ticked.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(goal);
  }

  async stumbles() {
    const before = this.failedTries;
    await expect.poll(() => this.failedTries, { timeout: 60_000 }).toBeGreaterThan(before);
  }

  async stop() {
    this.running = false;
    await Promise.all(this.senders);
  }

  /** The log has no gap and no double, and holds every ticked entry where its tick said, in its sender's order. */
  async expectNothingLost(reader: Actor, refusals: string[] = []) {
    await this.stop();
    const log = await reader.readAll(this.conversationId);
    expect([...this.refused.values()]).toEqual(refusals);
    expect(log.map(({ position }) => position)).toEqual(log.map((_, index) => index + 1));
    expect(new Set(log.map(({ id }) => id)).size).toBe(log.length);
    expect(this.ticked.map(({ position }) => log[position - 1]?.id)).toEqual(this.ticked.map(({ id }) => id));
    for (const sender of new Set(this.ticked.map((tick) => tick.sender))) {
      const positions = this.ticked.filter((tick) => tick.sender === sender).map(({ position }) => position);
      expect(positions).toEqual(positions.toSorted((one, other) => one - other));
    }
    return log;
  }
}
