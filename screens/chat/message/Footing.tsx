import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/design-system';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { themedStyles } from '@/contexts/theme';
import type { MessageRow } from '@/services/chats/views';
import type { OpenChat } from '../useOpenChat';
import { canAnswer, ownReaction, sendingAction, toggleReaction } from './actions';
import { deliveryWords, reactionWords } from './describe';

type FootingProps = { chat: OpenChat; row: MessageRow };

export function Reactions({ chat, row, onMenu }: FootingProps & { onMenu?(): void }): ReactNode {
  const styles = useStyles();
  const texts = useTexts();
  const own = ownReaction(chat, row);
  return (
    <View style={[styles.reactions, row.own && styles.ownSide]}>
      {row.reactions.map((reaction) => (
        <Tap
          key={reaction.emoji}
          label={reactionWords(chat, reaction, texts)}
          aria-pressed={reaction.emoji === own}
          onPress={canAnswer(chat, row) ? () => toggleReaction(chat, row, reaction.emoji) : onMenu}
          onLongPress={onMenu}
          style={styles.reaction}
        >
          <View style={[styles.chip, reaction.emoji === own && styles.ownChip]}>
            <Text variant="detail" strong={reaction.emoji === own}>
              {[reaction.emoji, reaction.userIds.length].join(' ')}
            </Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}

/** Under a bubble: the way to get it going if it is stuck, or else its ticks in words. */
export function Status({ chat, row, tellsDelivery }: FootingProps & { tellsDelivery: boolean }): ReactNode {
  const styles = useStyles();
  const texts = useTexts();
  const action = sendingAction(chat, row, texts);
  const words = deliveryWords(chat, row, texts);
  if (!action) {
    if (!tellsDelivery && !(row.own && row.index === null && chat.hindrance)) return null;
    return (
      <Text variant="caption" color="textSoft" style={styles.words}>
        {words}
      </Text>
    );
  }

  const failed = row.delivery?.state === 'failed';
  const [label, color] = failed
    ? [`${words}. ${action.label}`, 'danger' as const]
    : [action.label, 'link' as const];
  return (
    <Tap label={label} onPress={action.run} style={styles.action}>
      <Icon shape={action.icon} size={18} color={color} />
      <Text variant="detail" strong color={color}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The chips overlap the bubble's edge, and their targets are taller than they look.
  reactions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xs,
    marginTop: -SPACE.xs - 2,
    marginBottom: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  ownSide: { justifyContent: 'flex-end' },
  reaction: { maxWidth: '100%', borderRadius: RADIUS.card },
  chip: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  ownChip: { borderColor: colors.link, backgroundColor: colors.linkTint },
  words: { paddingTop: 2, paddingHorizontal: SPACE.xs },
  action: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
}));
