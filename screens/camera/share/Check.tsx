import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentRef, type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner, Button, Screen, Text, TopBar } from '@/components/design-system';
import { BAR_TEXT_SCALE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { useTheme } from '@/contexts/theme';
import { useLoaded } from '@/contexts/useLoaded';
import { moveFocus } from '@/lib/accessibility';
import { images } from '@/lib/images';
import type { Photo } from '@/services/images/pictures';
import type { Draft } from '../drafts';
import { lookingThrough } from '../stage/looking';
import { PhotoStage } from '../stage/PhotoStage';
import { StageLayout } from '../stage/StageLayout';
import { Zoom } from '../stage/zoom';
import { reasonFor, whatIsHidden } from '../wording';

const TOOLS_HEIGHT = 272;

type FinalPixelsProps = { photo: Photo; onShown(): void; onBroken(): void };

function FinalPixels({ photo, ...events }: FinalPixelsProps): ReactNode {
  const { picture } = useTexts().camera.share;
  const zoom = useMemo(() => new Zoom(photo), [photo]);
  const pointer = useMemo(() => lookingThrough(zoom), [zoom]);
  return <PhotoStage zoom={zoom} bytes={photo.bytes} label={picture} pointer={pointer} {...events} />;
}

type CheckProps = {
  draft: Draft;
  number: number;
  of: number;
  /** With the very bytes that were shown. Nothing else turns a draft into something that can be sent. */
  onConfirm(photo: Photo): void;
  onEdit(): void;
  onBack(): void;
  /** Offered when the photo cannot be prepared. */
  onLeaveOut?(): void;
};

/** Redacts one photo and shows the result. Give each photo's check its own key. */
export function Check({ draft, number, of, onConfirm, onEdit, onBack, onLeaveOut }: CheckProps): ReactNode {
  const texts = useTexts();
  const { share, vault } = texts.camera;
  const { colors } = useTheme();
  const { read, edits, takenAt } = draft;
  const {
    value: photo,
    failure,
    retry,
  } = useLoaded(useCallback(async () => images.redact(await read('original'), edits), [read, edits]));
  const [seen, setSeen] = useState<{ photo: Photo; intact: boolean }>();
  const intact = seen?.photo === photo ? seen?.intact : undefined;
  const failed = Boolean(failure) || intact === false;
  const question = useRef<ComponentRef<typeof Text>>(null);
  useEffect(() => moveFocus(question.current), [failed]);

  const header = <TopBar title={of > 1 ? share.titleOf(number, of) : share.title} onBack={onBack} />;
  if (failed) {
    const name = takenAt ? `${vault.photo(number, of, texts.dates.moment(takenAt))},` : share.thisPhoto;
    return (
      <Screen header={header}>
        <Banner
          spoken
          tone="danger"
          icon={ImageOff}
          message={`${share.notPrepared(name)} ${reasonFor(texts, failure?.error)}`}
        />
        <Button label={texts.common.tryAgain} onPress={retry} />
        {onLeaveOut && <Button label={share.leaveOut} kind="secondary" onPress={onLeaveOut} />}
      </Screen>
    );
  }

  const hidden = whatIsHidden(texts, edits);
  const stage = photo ? (
    <FinalPixels
      photo={photo}
      onShown={() => setSeen({ photo, intact: true })}
      onBroken={() => setSeen({ photo, intact: false })}
    />
  ) : (
    <ActivityIndicator size="large" color={colors.onStage} aria-label={share.preparing} style={styles.fill} />
  );
  const confirm = (
    <Button
      label={share.confirm}
      icon={ShieldCheck}
      maxScale={BAR_TEXT_SCALE}
      disabled={!intact}
      onPress={() => photo && onConfirm(photo)}
      style={styles.fill}
    />
  );
  return (
    <StageLayout header={header} stage={stage} bar={confirm} toolsHeight={TOOLS_HEIGHT}>
      <Text ref={question} variant="subheading" heading={2}>
        {share.question}
      </Text>
      {hidden ? (
        <Banner spoken icon={EyeOff} message={hidden} />
      ) : (
        <Banner spoken tone="warning" icon={TriangleAlert} message={share.nothingHidden} />
      )}
      <Text variant="caption" color="textSoft">
        {share.exactly}
      </Text>
      <Button label={share.edit} kind="secondary" icon={Pencil} onPress={onEdit} />
    </StageLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
