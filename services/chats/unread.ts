import type { LocalState } from '../storage/state';

/** Unread messages in one school or in all. A chat marked as unread counts as one, and a muted one as none. */
export function unreadIn({ conversations, progress, marks }: LocalState, schoolId?: string): number {
  let total = 0;
  for (const { id, type, listed, ...conversation } of Object.values(conversations)) {
    const hasLeft = type === 'channel' && !listed;
    if (hasLeft || marks[id]?.muted || (schoolId && conversation.schoolId !== schoolId)) continue;
    total += progress[id]?.unread || Number(marks[id]?.markedUnread ?? false);
  }
  return total;
}
