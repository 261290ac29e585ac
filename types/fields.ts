import { z } from 'zod';
import { LIMITS } from '@/constants/limits';

// The content security policy forbids eval, and zod's probe for it would be reported as a violation.
if (typeof document !== 'undefined') z.config({ jitless: true });

const base64Length = (bytes: number): number => Math.ceil((bytes * 4) / 3);
const Base64 = z.string().regex(/^[\w-]*$/);

/** Lengths are exact because libsodium's phone binding reads keys and signatures without checking theirs. */
export const bytes = (count: number): z.ZodString => Base64.length(base64Length(count));
export const bytesUpTo = (count: number): z.ZodString => Base64.max(base64Length(count));

export const Uuid = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const Hash = bytes(32);
export const Key = bytes(32);
export const Signature = bytes(64);
export const Token = bytes(32);
export const DeviceId = Hash;
export const EntryId = bytes(16);
export const ObjectKey = Uuid;
/** A channel's id is a UUID, and a direct chat's is a hash of its school and its two people. */
export const ConversationId = z.string().regex(/^([\w-]{43}|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$/);

/** Milliseconds since 1970, by the server's clock. */
export const Timestamp = z.number().int().nonnegative();
/** A log position or a version. */
export const Counter = z.int32().nonnegative();

/** Copied addresses often carry invisible direction marks and zero-width spaces. */
export const Email = z
  .string()
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .max(254)
  .regex(z.regexes.email);

/** One line of typed text: no control characters, direction overrides or runs of spaces. */
export const line = (maxLength: number): z.ZodString =>
  z
    .string()
    .overwrite((typed) =>
      typed
        .normalize('NFC')
        .replace(/[\u200B\u202A-\u202E\u2066-\u2069\uFEFF]|\p{Cs}/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .max(maxLength);

export const Name = line(LIMITS.nameLength).min(1);
export const Language = z.enum(['en', 'de']);
export type Language = z.infer<typeof Language>;
export const Empty = z.object({});
