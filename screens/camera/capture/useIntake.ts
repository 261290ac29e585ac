import { router } from 'expo-router';
import { LIMITS } from '@/constants/limits';
import { useTexts } from '@/contexts/appearance';
import { dismissNotice, notify } from '@/contexts/dialogs';
import { useMessenger } from '@/contexts/messenger';
import { pickThen } from '@/contexts/picking';
import { useAction } from '@/contexts/useAction';
import { announce } from '@/lib/accessibility';
import type { Shutter } from '@/lib/camera';
import { lightHaptic } from '@/lib/haptics';
import { images } from '@/lib/images';
import { pickPhotos } from '@/lib/pickers';
import type { PickedFile } from '@/services/files/pickedFile';
import { ImageError } from '@/services/images/errors';
import type { VaultPhoto } from '@/services/vault/photos';
import { reasonFor } from '../wording';

type Intake = { busy: boolean; take(shutter: Shutter): void; pick(): void; openVault(): void };

/** Puts photos into the vault and opens them. `to` is passed on to the editor. */
export function useIntake(schoolId: string, to?: string): Intake {
  const texts = useTexts();
  const { camera, attachments } = texts;
  const { vault } = useMessenger();
  const { run, busy } = useAction();
  const params = to ? { to } : {};

  const keep = async (picture: Uint8Array): Promise<VaultPhoto> =>
    vault.add(schoolId, await images.prepare(picture));
  const edit = ({ id }: VaultPhoto): void =>
    router.push({ pathname: '/camera/photo/[id]', params: { id, ...params } });
  // A composer opens the vault first, so there it lies behind the camera.
  const openVault = (): void => router[to ? 'dismissTo' : 'push']({ pathname: '/camera/vault', params });

  async function take(shutter: Shutter): Promise<void> {
    dismissNotice();
    lightHaptic();
    const picture = await shutter.take().catch(() => null);
    if (!picture) return notify(camera.notTaken, 'failure');
    try {
      edit(await keep(picture));
      announce(camera.taken);
    } catch (error) {
      notify(`${camera.notSaved} ${reasonFor(texts, error)}`, 'failure');
    }
  }

  /** The photo, or what was wrong with the file. */
  async function importOne(file: PickedFile): Promise<VaultPhoto | string> {
    const { problems } = attachments;
    try {
      if (file.size > LIMITS.fileBytes) return problems.file.tooLarge(file.name);
      const bytes = await file.read(0, file.size).catch(() => null);
      return bytes ? await keep(bytes) : problems.file.unreadable(file.name);
    } catch (error) {
      return problems.photo[error instanceof ImageError ? error.reason : 'failed'](file.name);
    } finally {
      file.discard();
    }
  }

  async function importAll(files: PickedFile[]): Promise<void> {
    dismissNotice();
    const results: (VaultPhoto | string)[] = [];
    for (const file of files) results.push(await importOne(file));
    const photos = results.filter((result) => typeof result !== 'string');
    const [problem, ...others] = results.filter((result) => typeof result === 'string');

    if (photos.length > 1) openVault();
    else if (photos[0]) edit(photos[0]);
    if (photos.length > 0) announce(camera.imported(photos.length));
    if (problem)
      notify(others.length > 0 ? `${problem} ${camera.alsoNotImported(others.length)}` : problem, 'failure');
  }

  return {
    busy,
    openVault,
    take: (shutter) => run(() => take(shutter)),
    pick: () => pickThen(pickPhotos, (files) => run(() => importAll(files))),
  };
}
