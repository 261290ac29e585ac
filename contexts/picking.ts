import type { PickedFile } from '@/services/files/pickedFile';
import { currentTexts } from './appearance';
import { notify } from './dialogs';

/** Opens one of lib/pickers, and says so if it fails. */
export function pickThen(pick: () => Promise<PickedFile[]>, onFiles: (files: PickedFile[]) => void): void {
  pick().then(onFiles, () => notify(currentTexts().attachments.pickFailed, 'failure'));
}
