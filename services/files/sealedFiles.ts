import { FILE_CHUNK_BYTES, LIMITS, SEAL_OVERHEAD_BYTES } from '@/constants/limits';
import type { FileSeal } from '@/types/content';
import type { Cipher } from '@/utils/cipher';
import { freeBytes } from '@/utils/freeBytes';
import type { BlobStore, ByteSource } from '../ports';

const SEALED_CHUNK_BYTES = FILE_CHUNK_BYTES + SEAL_OVERHEAD_BYTES;

/** The first two befall a file that is sent, the others one that is fetched. */
export type FileFault = 'tooLarge' | 'unreadable' | 'damaged' | 'gone' | 'cancelled';

export class FileProblem extends Error {
  override name = 'FileProblem';

  constructor(readonly reason: FileFault) {
    super(`The file is ${reason}`);
  }
}

const chunkCount = (size: number): number => Math.max(1, Math.ceil(size / FILE_CHUNK_BYTES));
const chunkLabel = (index: number, count: number): string =>
  `${index} ${index === count - 1 ? 'last' : 'more'}`;

export const sealedSize = (size: number): number => size + chunkCount(size) * SEAL_OVERHEAD_BYTES;

export function sourceOf(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

/** Files sealed chunk by chunk under a key each. A blob's bytes are also what is uploaded. */
export class SealedFiles {
  constructor(
    private readonly cipher: Cipher,
    readonly blobs: BlobStore,
  ) {}

  nameOf({ fileKey }: Pick<FileSeal, 'fileKey'>): string {
    return this.cipher.hash('blob-name', fileKey);
  }

  async seal(source: ByteSource): Promise<FileSeal> {
    const { cipher } = this;
    const { size } = source;
    if (size > LIMITS.fileBytes) throw new FileProblem('tooLarge');
    const key = cipher.random(32);
    const hashes: string[] = [];

    async function* sealedChunks(): AsyncGenerator<Uint8Array> {
      for (let index = 0, count = chunkCount(size); index < count; index++) {
        const length = Math.min(FILE_CHUNK_BYTES, size - index * FILE_CHUNK_BYTES);
        const plain = await source.read(index * FILE_CHUNK_BYTES, length).catch(() => null);
        if (plain?.length !== length) throw new FileProblem('unreadable');
        const sealed = cipher.seal(plain, chunkLabel(index, count), key);
        hashes.push(cipher.hash('file-chunk', sealed));
        yield sealed;
        [plain, sealed].forEach(freeBytes);
      }
    }

    const fileKey = cipher.encode(key);
    await this.blobs.write(this.nameOf({ fileKey }), sealedChunks());
    return { fileKey, size, hash: cipher.hash('file', hashes.join('')) };
  }

  /**
   * The file's hash is checked before its last chunk is given, so use nothing until the end. Copy each chunk
   * before asking for the next.
   */
  async *chunks(file: FileSeal): AsyncGenerator<Uint8Array> {
    const { cipher } = this;
    const [name, key] = [this.nameOf(file), cipher.decode(file.fileKey)];
    const hashes: string[] = [];

    for (let index = 0, count = chunkCount(file.size); index < count; index++) {
      const sealed = await this.blobs.read(name, index * SEALED_CHUNK_BYTES, SEALED_CHUNK_BYTES);
      const plain = cipher.open(sealed, chunkLabel(index, count), key);
      hashes.push(cipher.hash('file-chunk', sealed));
      const swapped = index === count - 1 && cipher.hash('file', hashes.join('')) !== file.hash;
      if (swapped || plain?.length !== Math.min(FILE_CHUNK_BYTES, file.size - index * FILE_CHUNK_BYTES)) {
        throw new FileProblem('damaged');
      }
      yield plain;
      [plain, sealed].forEach(freeBytes);
    }
  }
}

export async function joinChunks(chunks: AsyncIterable<Uint8Array>, size: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  let offset = 0;
  for await (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
