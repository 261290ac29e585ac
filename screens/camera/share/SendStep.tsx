import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ConversationPicker } from '@/components/ConversationPicker';
import { TextField } from '@/components/form';
import { openChat } from '@/components/openChat';
import { PhotoStrip, SmallPhoto } from '@/components/PhotoStrip';
import { PlainImage } from '@/components/PlainImage';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { useMessenger } from '@/contexts/messenger';
import { themedStyles, useLayout } from '@/contexts/theme';
import { announce } from '@/lib/accessibility';
import { photoAttachment } from '@/services/files/photoAttachment';
import type { Photo } from '@/services/images/pictures';

/** Of the window's height. The list needs room under the photo. */
const PICTURE_SHARE = { withList: 0.24, alone: 0.4 };

type SendStepProps = {
  /** As they were checked. */
  photos: Photo[];
  to?: string;
  onBack(): void;
  onSent(): void;
};

export function SendStep({ photos, to, onBack, onSent }: SendStepProps): ReactNode {
  const styles = useStyles();
  const { share } = useTexts().camera;
  const { chats } = useMessenger();
  const { height } = useLayout();
  const [shown, setShown] = useState(0);
  const [descriptions, setDescriptions] = useState<Record<number, string>>({});
  const several = photos.length > 1;

  async function send(conversationId: string): Promise<void> {
    const attachments = photos.map((photo, index) =>
      photoAttachment(photo, `${share.fileName}${several ? `-${index + 1}` : ''}`, descriptions[index]),
    );
    await chats.send(conversationId, { text: '', attachments });
    announce(share.queued(photos.length));
    onSent();
    if (to) router.dismissTo({ pathname: '/chat/[id]', params: { id: to } });
    else openChat(conversationId);
  }

  const preview = <SmallPhoto photo={photos[shown]!} />;
  return (
    <ConversationPicker
      title={share.sendTitle(photos.length)}
      to={to}
      preview={preview}
      onBack={onBack}
      onSend={send}
    >
      <View style={styles.photos}>
        <View style={[styles.picture, { height: height * PICTURE_SHARE[to ? 'alone' : 'withList'] }]}>
          <PlainImage key={shown} bytes={photos[shown]!.bytes} label={share.picture} contentFit="contain" />
        </View>
        <PhotoStrip
          label={share.sendTitle(photos.length)}
          photos={photos.map((photo, index) => ({ photo, label: share.numbered(index + 1, photos.length) }))}
          shown={shown}
          onShow={setShown}
        />
        <TextField
          label={several ? share.descriptionOf(shown + 1) : share.description}
          hint={share.descriptionHint}
          value={descriptions[shown] ?? ''}
          onChangeText={(text) => setDescriptions({ ...descriptions, [shown]: text })}
          maxLength={LIMITS.descriptionLength}
          autoComplete="off"
        />
      </View>
    </ConversationPicker>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  photos: { gap: SPACE.md },
  picture: { minHeight: 120, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.inset },
}));
