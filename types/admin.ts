import { z } from 'zod';
import { Timestamp, Uuid } from './fields';
import { SchoolRole } from './people';

export const Invitation = z.object({
  id: Uuid,
  email: z.string(),
  status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
  mail: z.enum(['waiting', 'sent', 'failed']),
  invitedAt: Timestamp,
  expiresAt: Timestamp,
});
export type Invitation = z.infer<typeof Invitation>;

export const InviteResult = z.object({ email: z.string(), outcome: z.enum(['invited', 'alreadyMember']) });
export type InviteResult = z.infer<typeof InviteResult>;

export const GroupSchool = z.object({
  id: Uuid,
  name: z.string(),
  /** The caller's role there, if any. */
  role: SchoolRole.nullable(),
});
export type GroupSchool = z.infer<typeof GroupSchool>;
