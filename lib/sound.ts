import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { type Sound, type SoundStatus, VOICE_EXTENSIONS, type VoiceType } from '@/services/voice/ports';
import { plainCopy } from './plainFolder';

export async function openSound(
  chunks: AsyncIterable<Uint8Array>,
  type: VoiceType,
  onStatus: (status: SoundStatus) => void,
): Promise<Sound> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  const { file, discard } = await plainCopy(`voice.${VOICE_EXTENSIONS[type]}`, chunks);
  const player = createAudioPlayer(file.uri, { updateInterval: 250 });
  const watching = player.addListener(
    'playbackStatusUpdate',
    ({ playing, currentTime, didJustFinish, error }) =>
      onStatus({ playing, seconds: currentTime, ended: didJustFinish, failed: !!error }),
  );
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    release() {
      watching.remove();
      player.pause();
      player.remove();
      player.release();
      discard();
    },
  };
}
