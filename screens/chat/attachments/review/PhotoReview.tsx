import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Tap } from '@/components/design-system';
import { TextField } from '@/components/form';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { themedStyles, useLayout } from '@/contexts/theme';
import { HideFaces } from '@/screens/camera';
import { PlainImage } from '@/screens/camera/PlainImage';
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
      {photos.length > 1 && (
        <View role="radiogroup" aria-label={texts.photos} style={styles.strip}>
          {photos.map((chosen, index) => (
            <Tap
              key={chosen.id}
              role="radio"
              label={labelOf(chosen, index)}
              aria-checked={index === at}
              reachedByArrows={index !== at}
              onPress={() => setWanted(index)}
              style={[styles.frame, index === at && styles.chosen]}
            >
              <View style={styles.thumbnail}>
                <PlainImage bytes={chosen.photo.thumbnail.bytes} />
              </View>
            </Tap>
          ))}
        </View>
      )}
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
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  frame: { padding: 2, borderWidth: 2, borderColor: colors.card, borderRadius: RADIUS.control },
  chosen: { borderColor: colors.link },
  thumbnail: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.small, overflow: 'hidden' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  hide: largeText ? { width: '100%' } : { flex: 1, paddingHorizontal: SPACE.sm },
}));
