import { EntryHeader } from '@/types/entries';
import { ENTRY_EVENT } from '@/types/events';
import { ENTRY_ROUTE } from '@/types/routes';
import { parseJson } from '@/utils/parseJson';
import { Refused, refusedBySql } from '../../support/refusal';
import type { EntryRouteName, Handler, Handlers } from '../handlers';

function appendThrough(route: EntryRouteName): Handler<EntryRouteName> {
  return async (sealed, { tokenHash }, { appender, realtime, chores }) => {
    const header = parseJson(EntryHeader, sealed.header);
    const isDeletion = header?.kind === 'deletion';
    if (!header || ENTRY_ROUTE[header.kind] !== route || isDeletion !== (sealed.ciphertext === '')) {
      throw new Refused('invalid', {
        message: 'The header is malformed, or does not fit the route or the body.',
      });
    }

    // Spreading several objects into one is slow enough to show in this route's profile.
    const submission = Object.assign({ tokenHash }, header, sealed);
    const [verdict, position, sentAt, schoolId, asOf] = await appender.add(submission);
    if (verdict === 'repeat') return { position, sentAt, repeat: true };
    if (verdict !== 'stored') throw refusedBySql(verdict, schoolId);

    const { conversation: conversationId, kind } = header;
    const event = { conversationId, entry: { position, sentAt, ...sealed } };
    realtime.emit({ name: ENTRY_EVENT[kind], event, asOf, fromDevice: header.device });
    if (isDeletion) void chores.files.run();
    return { position, sentAt, repeat: false };
  };
}

export const appendHandlers: Handlers<EntryRouteName> = {
  sendMessage: appendThrough('sendMessage'),
  sendReaction: appendThrough('sendReaction'),
  sendVote: appendThrough('sendVote'),
};
