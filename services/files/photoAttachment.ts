import { extensionOf, safeFileName } from '@/utils/safeFileName';
import type { Photo } from '../images/pictures';
import type { NewAttachment } from './attachments';
import { sourceOf } from './sealedFiles';

/** A re-encoded photo, ready for `chats.send`. Its name ends in `.jpg`, whatever it was before. */
export function photoAttachment(photo: Photo, name: string, description = ''): NewAttachment {
  return {
    kind: 'photo',
    name: safeFileName(`${name.slice(0, name.length - extensionOf(name).length)}.jpg`),
    mimeType: 'image/jpeg',
    width: photo.width,
    height: photo.height,
    description: description.trim() || undefined,
    source: sourceOf(photo.bytes),
    thumbnail: sourceOf(photo.thumbnail.bytes),
  };
}
