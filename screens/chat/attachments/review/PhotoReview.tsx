import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/design-system';
import { TextField } from '@/components/form';
import { PhotoStrip } from '@/components/PhotoStrip';
import { PlainImage } from '@/components/PlainImage';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { themedStyles, useLayout } from '@/contexts/theme';
import { HideFaces } from '@/screens/camera';
import { lengthOf } from '@/services/chats/composition';
import type { ChosenPhoto, Selection } from '@/services/files/selection';

type PhotoReviewProps = { selection: Selection; photos: ChosenPhoto[]; onRemove(photo: ChosenPhoto): void };

/** One photo at a time, as it will be sent, over a strip of them all. */
export function PhotoReview({ selection, photos, onRemove }: PhotoReviewProps): ReactNode {
  const styles = useStyles();
  const { attachments: texts, failures } = useTexts();
  const { height } = useLayout();
  const [wanted, setWanted] = useState(0);
  const [hiding, setHiding] = useState<ChosenPhoto | null>(null);
  const at = Math.min(wanted, photos.length - 1);
  const current = photos[at];
  if (!current) return null;
  const labelOf = ({ name }: ChosenPhoto, index: number): string =>
    `${texts.photoOf(index + 1, photos.length)}, ${name}`;
  const tooLong = lengthOf(current.description) > LIMITS.descriptionLength;

  return (
    <View style={styles.column}>
      <View
        accessible
        role="img"
        aria-label={labelOf(current, at)}
        style={[styles.stage, { height: Math.max(160, height / 4) }]}
      >
        <PlainImage bytes={current.photo.bytes} contentFit="contain" />
      </View>
      <PhotoStrip
        label={texts.photos}
        photos={photos.map((chosen, index) => ({ photo: chosen.photo, label: labelOf(chosen, index) }))}
        shown={at}
        onShow={setWanted}
      />
      <View style={styles.tools}>
        <Button
          label={texts.hide}
          kind="secondary"
          icon={EyeOff}
          onPress={() => setHiding(current)}
          style={styles.hide}
        />
        <IconButton
          label={texts.remove(current.name)}
          icon={Trash}
          color="danger"
          onPress={() => onRemove(current)}
        />
      </View>
      <TextField
        label={texts.description}
        placeholder={texts.descriptionHint}
        error={tooLong ? failures.tooLong(LIMITS.descriptionLength) : null}
        value={current.description}
        onChangeText={(description) => selection.describe(current.id, description)}
      />
      {hiding && (
        <HideFaces
          bytes={hiding.photo.bytes}
          onClose={() => setHiding(null)}
          onDone={(photo) => {
            selection.replace(hiding.id, photo, texts.photo);
            setHiding(null);
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  column: { gap: SPACE.sm },
  stage: { borderRadius: RADIUS.control, backgroundColor: colors.inset, overflow: 'hidden' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  hide: largeText ? { width: '100%' } : { flex: 1, paddingHorizontal: SPACE.sm },
}));
