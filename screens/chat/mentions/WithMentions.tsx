import { Fragment, type ReactNode } from 'react';
import { Text } from '@/components/design-system';
import { findMentions, type Named } from '@/services/chats/mentions';
import type { MessageRow } from '@/services/chats/views';
import type { OpenChat } from '../useOpenChat';

export function mentionedPeople({ messenger, id }: OpenChat, { mentions }: MessageRow): Named[] {
  const { schools, conversations } = messenger.state.getState();
  const people = schools[conversations[id]?.schoolId ?? '']?.people;
  return mentions.flatMap((userId) => people?.[userId] ?? []);
}

type WithMentionsProps = { text: string; people: Named[]; onFill: boolean };

/** A stretch of a message's text, with the "@name" of each of these people in bold. */
export function WithMentions({ text, people, onFill }: WithMentionsProps): ReactNode {
  const mentions = findMentions(text, people);
  return (
    <>
      {mentions.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(mentions[index - 1]?.end ?? 0, start)}
          <Text strong color={onFill ? 'onFill' : 'accent'}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(mentions.at(-1)?.end ?? 0)}
    </>
  );
}
