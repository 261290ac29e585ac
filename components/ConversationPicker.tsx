import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, SIZE, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { themedStyles, useTheme } from '@/contexts/theme';
import { useAction } from '@/contexts/useAction';
import { type Destination, useDestination } from '@/contexts/useDestinations';
import { announce } from '@/lib/accessibility';
import { Banner, Button, Screen, Section, Text, TopBar } from './design-system';
import { DestinationList, DestinationRow } from './DestinationList';

type ConversationPickerProps = {
  title: string;
  onBack(): void;
  /** A failure is shown, and Send can be pressed again. */
  onSend(conversationId: string): Promise<unknown>;
  /** A conversation that is already chosen. It is named in place of the list. */
  to?: string;
  /** A small picture of what is sent, which stays beside Send. */
  preview?: ReactNode;
  /** Above the list. */
  children?: ReactNode;
};

/** A whole screen for choosing where something goes. Choosing sends nothing: Send does. */
export function ConversationPicker({
  title,
  onBack,
  onSend,
  to,
  preview,
  children,
}: ConversationPickerProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const texts = useTexts().conversationPicker;
  const { run, busy, error } = useAction();
  const given = useDestination(to ?? '');
  const [picked, setPicked] = useState<Destination | null>(null);
  const chosen = to ? given : picked;

  function choose(place: Destination): void {
    setPicked(place);
    announce(texts.to(place.title));
  }

  const bar = (
    <View style={styles.bar}>
      {error && <Banner strip spoken tone="danger" message={error} />}
      <View style={styles.summary}>
        {preview}
        <View accessible style={styles.words}>
          <Text
            variant="detail"
            strong
            color={chosen ? 'text' : 'textSoft'}
            maxScale={BAR_TEXT_SCALE}
            lines={2}
          >
            {chosen ? texts.to(chosen.title) : texts.chooseOne}
          </Text>
          {chosen && !largeText && (
            <Text variant="caption" color="textSoft" lines={1}>
              {chosen.subtitle}
            </Text>
          )}
        </View>
        <Button
          label={texts.send}
          icon={SendHorizontal}
          maxScale={BAR_TEXT_SCALE}
          disabled={!chosen}
          busy={busy}
          onPress={() => chosen && run(async () => onSend(await chosen.open()))}
        />
      </View>
    </View>
  );

  return (
    <Screen header={<TopBar title={title} onBack={onBack} />} bar={bar}>
      {to && given && (
        <Section>
          <DestinationRow place={given} title={texts.to(given.title)} />
        </Section>
      )}
      {to && !given && <Banner spoken tone="warning" message={texts.gone} />}
      {children}
      {!to && <DestinationList chosen={picked} onChoose={choose} />}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, largeText, textScale }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline },
  summary: {
    width: '100%',
    maxWidth: SIZE.content * Math.max(1, textScale),
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: largeText ? SPACE.sm : SPACE.md,
    paddingHorizontal: largeText ? SPACE.sm : SPACE.lg,
    paddingVertical: largeText ? SPACE.xs : SPACE.md,
  },
  words: { flex: 1 },
}));
