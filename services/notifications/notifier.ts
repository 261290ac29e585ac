import type { Messenger } from '../messenger';
import type { LocalState } from '../storage/state';
import type { Push, PushGateway } from './gateway';

export type Surroundings = {
  /** Whether the app can be seen. */
  isVisible(): boolean;
  openConversationId(): string | null;
  /** Replaces the conversation's earlier notification. */
  show(push: Push): Promise<void>;
  clear(conversationId: string): Promise<void>;
};

function isWanted({ preferences, marks }: LocalState, { conversationId, type, mentionsMe }: Push): boolean {
  if (marks[conversationId]?.muted) return false;
  // A direct message is addressed to its reader as much as a mention is.
  return { all: true, mentions: mentionsMe || type === 'direct', off: false }[preferences.notifyMode];
}

/** Decides on the device which pushes become notifications, and takes one back once nothing is unread. */
export class Notifier {
  private queue = Promise.resolve();
  private readonly stops: (() => void)[];

  constructor(
    private readonly messenger: Messenger,
    gateway: PushGateway,
    private readonly around: Surroundings,
  ) {
    this.stops = [
      gateway.onNotification((push) => this.onPush(push)),
      gateway.register(messenger.deviceId),
      messenger.state.subscribe((state, before) => this.clearRead(state, before)),
    ];
  }

  /** A background run waits for this before it lets the phone sleep. */
  settled(): Promise<void> {
    return this.queue;
  }

  stop(): void {
    this.stops.forEach((stop) => stop());
  }

  private onPush(push: Push): void {
    const { around, messenger } = this;
    // Someone who has just opened the app sees what they missed on Home.
    const isOpening = !messenger.sync.connection.getState().caughtUp;
    const isSeen = around.isVisible() && (isOpening || around.openConversationId() === push.conversationId);
    if (!isSeen && isWanted(messenger.state.getState(), push)) this.inTurn(() => around.show(push));
  }

  private clearRead({ progress }: LocalState, before: LocalState): void {
    if (progress === before.progress) return;
    for (const [id, { unread }] of Object.entries(before.progress)) {
      if (unread > 0 && !progress[id]?.unread) this.inTurn(() => this.around.clear(id));
    }
  }

  /** The system may refuse a notification at any time. The message is on Home all the same. */
  private inTurn(work: () => Promise<void>): void {
    this.queue = this.queue.then(work).catch(() => undefined);
  }
}
