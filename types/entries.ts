import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import {
  bytesUpTo,
  ConversationId,
  Counter,
  DeviceId,
  EntryId,
  Hash,
  ObjectKey,
  Signature,
  Timestamp,
} from './fields';

export const ENTRY_FORMAT = 1;

export const EntryKind = z.enum(['message', 'edit', 'deletion', 'reaction', 'vote']);
export type EntryKind = z.infer<typeof EntryKind>;

/** Travels as one JSON string, which is signed and used byte for byte. */
export const EntryHeader = z
  .object({
    format: z.literal(ENTRY_FORMAT),
    conversation: ConversationId,
    id: EntryId,
    kind: EntryKind,
    /** The message that is edited, deleted, reacted to or voted on. */
    target: EntryId.nullable(),
    device: DeviceId,
    /** Unused by a deletion, which has no body. */
    keyVersion: Counter,
    /** Each file, and each photo's thumbnail. */
    objects: z.array(ObjectKey).max(2 * LIMITS.filesPerMessage),
  })
  .refine(({ kind, target, objects }) =>
    kind === 'message' ? target === null : target !== null && objects.length === 0,
  );
export type EntryHeader = z.infer<typeof EntryHeader>;

export const SealedEntry = z.object({
  header: z
    .string()
    .max(4096)
    .regex(/^[ -~]+$/),
  /** Empty in a deletion. */
  ciphertext: bytesUpTo(LIMITS.entryBytes),
  hash: Hash,
  signature: Signature,
});
export type SealedEntry = z.infer<typeof SealedEntry>;

export const LogEntry = SealedEntry.extend({
  /** Null once a deletion has erased it. */
  ciphertext: SealedEntry.shape.ciphertext.nullable(),
  position: Counter,
  sentAt: Timestamp,
});
export type LogEntry = z.infer<typeof LogEntry>;

export const Appended = z.object({
  position: Counter,
  sentAt: Timestamp,
  /** The id was stored before, perhaps sealed differently. */
  repeat: z.boolean(),
});
export type Appended = z.infer<typeof Appended>;

export const LogPage = z.object({
  conversationId: ConversationId,
  entries: z.array(LogEntry),
  more: z.boolean(),
});
export type LogPage = z.infer<typeof LogPage>;
