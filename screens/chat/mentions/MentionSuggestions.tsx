import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/design-system';
import { SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { useTheme } from '@/contexts/theme';
import { announce } from '@/lib/accessibility';
import { caretAfter, mentionable, nameBeingTyped, startsAsTyped } from '@/services/chats/mentions';
import type { OpenChat } from '../useOpenChat';

/** Offers the channel's members while an "@name" is being typed. */
export function MentionSuggestions({ chat, text }: { chat: OpenChat; text: string }): ReactNode {
  const { teams } = useTexts();
  const { largeText } = useTheme();
  const [last, setLast] = useState({ text, caret: 0 });
  if (last.text !== text) setLast({ text, caret: caretAfter(last.text, text) });

  const name = nameBeingTyped(text, last.caret);
  const people = name ? mentionable(chat.messenger.state.getState(), chat.id) : [];
  const matching = people.filter((person) => name && startsAsTyped(person, name.typed));
  const names = [...new Set(matching.map(({ displayName }) => displayName))]
    .sort((one, other) => one.localeCompare(other))
    .slice(0, largeText ? 2 : 4);

  const offer = names.length > 0 ? teams.mentionOffer(names.join(', ')) : '';
  useEffect(() => {
    if (offer) announce(offer);
  }, [offer]);
  if (!name || !offer) return null;

  const insert = (displayName: string): void => {
    const start = `${text.slice(0, name.start)}@${displayName} `;
    chat.composition.type(start + text.slice(last.caret).replace(/^ /, ''));
    setLast({ text: chat.composition.store.getState().text, caret: 0 });
    chat.focusField();
  };
  return (
    <View style={styles.offers}>
      {names.map((displayName) => (
        <Button
          key={displayName}
          kind="secondary"
          label={teams.mention(displayName)}
          shortLabel={displayName}
          maxScale={1.5}
          onPress={() => insert(displayName)}
          style={styles.offer}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  offer: { paddingHorizontal: SPACE.md },
});
