import type { Composition } from '@/services/chats/composition';

/** A button in the composer sends the draft along, and then clears it. */
export type ComposerProps = { conversationId: string; composition: Pick<Composition, 'draft' | 'clear'> };
