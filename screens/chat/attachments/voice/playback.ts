import { create } from 'zustand';
import { currentTexts } from '@/contexts/appearance';
import { notify } from '@/contexts/dialogs';
import { openSound } from '@/lib/sound';
import type { Attachments } from '@/services/files/attachments';
import type { LocalAttachment } from '@/services/outbox/items';
import { type Sound, type SoundStatus, type VoiceType, voiceTypeOf } from '@/services/voice/ports';
import { describeFileFailure } from '../problems';

type Playback = { id: string; loading: boolean; playing: boolean; seconds: number };

/** The one voice message that is playing or paused. */
export const usePlayback = create<Playback | null>(() => null);

let current: { id: string; sound?: Sound } | null = null;

/** Ends the playback and lets go of its plain bytes. With an id, only if that one is playing. */
export function stopPlaying(id = current?.id): void {
  if (current?.id !== id) return;
  current?.sound?.release();
  current = null;
  usePlayback.setState(null, true);
}

export async function playOrPause(
  id: string,
  type: VoiceType,
  read: () => AsyncIterable<Uint8Array>,
): Promise<void> {
  if (current?.id === id) {
    if (!current.sound) return stopPlaying();
    return usePlayback.getState()?.playing ? current.sound.pause() : current.sound.play();
  }
  stopPlaying();
  const own: typeof current = (current = { id });
  usePlayback.setState({ id, loading: true, playing: false, seconds: 0 }, true);

  function follow({ playing, seconds, ended, failed }: SoundStatus): void {
    if (current !== own) return;
    if (failed) notify(currentTexts().voice.unplayable, 'failure');
    if (ended || failed) stopPlaying();
    else usePlayback.setState({ id, loading: false, playing, seconds }, true);
  }

  try {
    own.sound = await openSound(read(), type, follow);
    if (current === own) own.sound.play();
    else own.sound.release();
  } catch (error) {
    if (current !== own) return;
    stopPlaying();
    notify(describeFileFailure(error, currentTexts().voice.title), 'failure');
  }
}

export function playAttachment(attachments: Attachments, { file, mimeType }: LocalAttachment): void {
  void playOrPause(file.fileKey, voiceTypeOf(mimeType), () => attachments.chunks(file));
}
