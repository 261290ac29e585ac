import { createStore, type StoreApi } from 'zustand/vanilla';
import { LIMITS } from '@/constants/limits';
import type { Draft } from '../storage/state';
import type { Chats } from './chats';
import type { MessageRow } from './views';

const SAVE_AFTER_MS = 300;

export type Composing = Draft & {
  /** The message whose text is in the field, and the draft that waits meanwhile. */
  editing: { row: MessageRow; draft: Draft } | null;
};

/** In characters as the limit counts them. */
export const lengthOf = (text: string): number => [...text.trim()].length;

/** An edit may empty a caption, but not a message that has nothing else. */
export function canSubmit({ text, editing }: Composing): boolean {
  const length = lengthOf(text);
  return length <= LIMITS.textLength && (length > 0 || Boolean(editing?.row.attachments.length));
}

/** What is being written in one conversation. It keeps itself as the draft. */
export class Composition {
  readonly store: StoreApi<Composing>;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly chats: Pick<Chats, 'send' | 'edit' | 'mark'>,
    private readonly conversationId: string,
    private saved: Draft | undefined,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.store = createStore<Composing>(() => ({ text: '', ...saved, editing: null }));
  }

  type(text: string): void {
    this.change({ text });
  }

  reply(replyTo: string): void {
    this.leaveEdit();
    this.change({ replyTo });
  }

  edit(row: MessageRow): void {
    this.change({ text: row.text, replyTo: undefined, editing: { row, draft: this.draft } });
  }

  /** Leaves the edit, or else the reply. */
  cancel(): void {
    if (this.store.getState().editing) this.leaveEdit();
    else this.change({ replyTo: undefined });
  }

  /** The draft, which can also go as the caption of photos or files. */
  get draft(): Draft {
    const { text, replyTo, editing } = this.store.getState();
    return editing?.draft ?? { text, replyTo };
  }

  /** For a draft that has gone as a caption. */
  clear(): void {
    this.change({ text: '', replyTo: undefined, editing: null });
    this.save();
  }

  /** Empties the field at once, so that a second press sends nothing. A text that cannot be stored comes back. */
  async submit(): Promise<void> {
    const before = this.store.getState();
    if (!canSubmit(before)) return;
    const { replyTo, editing } = before;
    const text = before.text.trim();
    this.change({ text: '', replyTo: undefined, ...editing?.draft, editing: null });
    try {
      if (!editing) await this.chats.send(this.conversationId, { text, replyTo });
      else if (text !== editing.row.text)
        await this.chats.edit(this.conversationId, editing.row.key, { text });
      this.save();
    } catch (error) {
      const typedSince = editing ? '' : this.store.getState().text;
      this.change({ ...before, text: before.text + typedSince });
      this.onFailure(error);
    }
  }

  /** Stores the draft now, as when the chat closes. */
  save(): void {
    clearTimeout(this.timer);
    const draft = this.draft.text.trim() || this.draft.replyTo ? this.draft : undefined;
    if (draft?.text === this.saved?.text && draft?.replyTo === this.saved?.replyTo) return;
    this.saved = draft;
    this.chats.mark(this.conversationId, { draft }).catch(this.onFailure);
  }

  private leaveEdit(): void {
    const { editing } = this.store.getState();
    if (editing) this.change({ ...editing.draft, editing: null });
  }

  private change(change: Partial<Composing>): void {
    this.store.setState(change);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.save(), SAVE_AFTER_MS);
  }
}
