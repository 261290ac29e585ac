import { createStore } from 'zustand/vanilla';
import { LIMITS } from '@/constants/limits';
import { safeFileName } from '@/utils/safeFileName';
import { ImageError, type ImageFault } from '../images/errors';
import type { Images } from '../images/images';
import type { Photo } from '../images/pictures';
import type { NewAttachment } from './attachments';
import { photoAttachment } from './photoAttachment';
import { isPicture, type PickedFile } from './pickedFile';
import { UncleanableVideo } from './video/blanks';
import { withoutLocation } from './video/withoutLocation';

export type ChosenPhoto = {
  id: number;
  name: string;
  description: string;
  /** Re-encoded: exactly what will be sent. */
  photo: Photo;
  edited: boolean;
};
/** Any file but a picture. A video's `file` reads without its location. */
export type ChosenDocument = { id: number; name: string; file: PickedFile };
export type LeftOut = { name: string } & (
  | { kind: 'file'; reason: 'tooLarge' | 'tooMany' | 'unreadable' | 'uncleanable' }
  | { kind: 'photo'; reason: ImageFault }
);
export type Chosen = {
  photos: ChosenPhoto[];
  documents: ChosenDocument[];
  leftOut: LeftOut[];
  /** How many picked files have yet to be looked at. */
  waiting: number;
};

const NOTHING: Chosen = { photos: [], documents: [], leftOut: [], waiting: 0 };

export const countOf = ({ photos, documents }: Chosen): number => photos.length + documents.length;

/** The photos and files of one message, from the picker until they are sent. */
export class Selection {
  readonly state = createStore<Chosen>(() => NOTHING);
  /** One picture at a time: a decoded photo takes up to 64 MB. */
  private work = Promise.resolve();
  private ids = 0;
  private discarded = false;

  constructor(private readonly images: Pick<Images, 'prepare'>) {}

  add(files: PickedFile[]): void {
    if (!this.discarded) this.state.setState(({ waiting }) => ({ waiting: waiting + files.length }));
    for (const file of files) this.work = this.work.then(() => this.take(file));
  }

  /** Waits until every file has been looked at. False if the selection is discarded by then. */
  async settle(): Promise<boolean> {
    while (this.state.getState().waiting > 0) await this.work;
    return !this.discarded;
  }

  remove(id: number): void {
    const { photos, documents } = this.state.getState();
    documents.find((document) => document.id === id)?.file.discard();
    this.state.setState({
      photos: photos.filter((photo) => photo.id !== id),
      documents: documents.filter((document) => document.id !== id),
    });
  }

  describe(id: number, description: string): void {
    this.change(id, { description });
  }

  /** Takes the editor's result. The photo's name goes too, since it may be a pupil's. */
  replace(id: number, photo: Photo, neutralName: string): void {
    this.change(id, { photo, name: neutralName, edited: true });
  }

  attachments(): NewAttachment[] {
    const { photos, documents } = this.state.getState();
    return [
      ...photos.map(({ photo, name, description }) => photoAttachment(photo, name, description)),
      ...documents.map(({ name, file }): NewAttachment => {
        const mimeType = /^[\w.+-]{1,100}\/[\w.+-]{1,150}$/.test(file.mimeType) ? file.mimeType : '';
        return { kind: 'file', name, mimeType: mimeType || 'application/octet-stream', source: file };
      }),
    ];
  }

  /** Call it after sending too: it deletes the plain copies. */
  discard(): void {
    this.discarded = true;
    for (const { file } of this.state.getState().documents) file.discard();
    this.state.setState(NOTHING);
  }

  private async take(file: PickedFile): Promise<void> {
    const name = safeFileName(file.name);
    const outcome = this.discarded ? null : await this.examine(file, name);
    if (this.discarded || !outcome || !('read' in outcome)) file.discard();
    if (this.discarded || !outcome) return;

    const id = this.ids++;
    this.state.setState(({ photos, documents, leftOut, waiting }) => {
      const counted = { waiting: waiting - 1 };
      if ('read' in outcome) return { ...counted, documents: [...documents, { id, name, file: outcome }] };
      if ('reason' in outcome) return { ...counted, leftOut: [...leftOut, outcome] };
      const photo = { id, name, description: '', photo: outcome, edited: false };
      return { ...counted, photos: [...photos, photo] };
    });
  }

  private async examine(file: PickedFile, name: string): Promise<Photo | LeftOut | PickedFile> {
    if (file.size > LIMITS.fileBytes) return { name, kind: 'file', reason: 'tooLarge' };
    if (countOf(this.state.getState()) >= LIMITS.filesPerMessage)
      return { name, kind: 'file', reason: 'tooMany' };
    try {
      if (await isPicture(file)) return await this.images.prepare(await file.read(0, file.size));
      return { ...file, ...(await withoutLocation(file)) };
    } catch (error) {
      if (error instanceof ImageError) return { name, kind: 'photo', reason: error.reason };
      return { name, kind: 'file', reason: error instanceof UncleanableVideo ? 'uncleanable' : 'unreadable' };
    }
  }

  private change(id: number, change: Partial<ChosenPhoto>): void {
    this.state.setState(({ photos }) => ({
      photos: photos.map((photo) => (photo.id === id ? { ...photo, ...change } : photo)),
    }));
  }
}
