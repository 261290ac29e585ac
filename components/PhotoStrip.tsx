import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/contexts/theme';
import type { Photo } from '@/services/images/pictures';
import { Tap } from './design-system';
import { PlainImage } from './PlainImage';

export function SmallPhoto({ photo }: { photo: Photo }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.small}>
      <PlainImage bytes={photo.thumbnail.bytes} />
    </View>
  );
}

type PhotoStripProps = {
  label: string;
  photos: { photo: Photo; label: string }[];
  shown: number;
  onShow(index: number): void;
};

/** Chooses which of a message's photos is shown large. There is no strip for a single one. */
export function PhotoStrip({ label, photos, shown, onShow }: PhotoStripProps): ReactNode {
  const styles = useStyles();
  if (photos.length < 2) return null;
  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      {photos.map((choice, index) => (
        <Tap
          key={index}
          role="radio"
          label={choice.label}
          aria-checked={index === shown}
          reachedByArrows={index !== shown}
          onPress={() => onShow(index)}
          style={[styles.frame, index === shown && styles.chosen]}
        >
          <SmallPhoto photo={choice.photo} />
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  frame: { padding: 2, borderWidth: 2, borderColor: colors.card, borderRadius: RADIUS.control },
  chosen: { borderColor: colors.link },
  small: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.small, overflow: 'hidden' },
}));
