import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useMessenger } from '@/contexts/messenger';
import { themedStyles } from '@/contexts/theme';
import type { MessageRow } from '@/services/chats/views';
import { ofKind } from './attachmentParts';
import { FileCard } from './FileCard';
import { PhotoGrid } from './PhotoGrid';
import { UploadProgress } from './UploadProgress';
import { viewPhotoOf } from './viewer/viewing';
import { playAttachment } from './voice/playback';
import { VoiceCard } from './voice/VoiceCard';

const WIDTH = 280;

type MessageAttachmentsProps = { row: MessageRow; onCancel(): void; onLongPress?(): void };

/** A message's photos, files and voice, inside its bubble. */
export function MessageAttachments({ row, onCancel, onLongPress }: MessageAttachmentsProps): ReactNode {
  const styles = useStyles();
  const messenger = useMessenger();
  const photos = ofKind(row, 'photo');
  return (
    <View style={styles.column}>
      {photos.length > 0 && (
        <PhotoGrid photos={photos} onOpen={(photo) => viewPhotoOf(row, photo)} onLongPress={onLongPress} />
      )}
      {ofKind(row, 'file').map((file, index) => (
        <FileCard key={index} attachment={file} onLongPress={onLongPress} />
      ))}
      {ofKind(row, 'voice').map((clip, index) => (
        <VoiceCard
          key={index}
          id={clip.file.fileKey}
          seconds={clip.durationSec ?? 0}
          onPress={() => playAttachment(messenger.attachments, clip)}
          onLongPress={onLongPress}
        />
      ))}
      {row.index === null && <UploadProgress attachments={row.attachments} onCancel={onCancel} />}
    </View>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  column: { width: WIDTH * Math.max(1, textScale), maxWidth: '100%', gap: SPACE.xs },
}));
