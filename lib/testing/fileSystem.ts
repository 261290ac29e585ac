import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system's calls that the app uses, over a real folder, with the errors that its native sources throw.

type Place = string | Entry;

class Entry {
  path: string;

  constructor(parent: Place, ...names: string[]) {
    this.path = join(typeof parent === 'string' ? fileURLToPath(parent) : parent.path, ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get uri() {
    return `${super.uri}/`;
  }
  get parentDirectory() {
    return new Directory(this, '..');
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }
  static async pickDirectoryAsync(): Promise<Directory> {
    throw Object.assign(new Error('The picker was cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(content: string | Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  bytes() {
    return fs.promises.readFile(this.path);
  }
  copy(to: File) {
    return fs.promises.copyFile(this.path, to.path, fs.constants.COPYFILE_EXCL);
  }
  async move(to: File, { overwrite = false } = {}) {
    if (to.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, to.path);
    this.path = to.path;
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      size: this.size,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  async upload(url: string, { httpMethod = 'POST', headers, signal, onProgress }) {
    const answer = await fetch(url, { method: httpMethod, headers, signal, body: await this.bytes() });
    onProgress({ bytesSent: this.size });
    return { status: answer.status, body: await answer.text(), headers: {} };
  }

  /** As on Android, where a download that breaks off leaves its first part behind. */
  static async downloadFileAsync(url: string, to: File, { headers, signal, onProgress }) {
    const answer = await fetch(url, { headers, signal });
    if (!answer.ok) throw new Error(`Unable to download a file: response has status: ${answer.status}`);
    to.create();
    for await (const chunk of answer.body!) {
      fs.appendFileSync(to.path, chunk);
      onProgress({ bytesWritten: to.size });
    }
    return to;
  }
}

export const Paths = {} as {
  cache: Directory;
  document: Directory;
  appleSharedContainers: Record<string, Directory>;
};

/** Gives the app new, empty folders. */
export function newPhoneDisk() {
  const root = new Directory(pathToFileURL(fs.mkdtempSync(join(tmpdir(), 'phone-'))).href);
  const [cache, document, group] = ['cache', 'documents', 'group'].map((name) => new Directory(root, name));
  for (const folder of [cache, document, group]) folder.create();
  Object.assign(Paths, { cache, document, appleSharedContainers: { group } });
  return {
    /** Writes a file whose content is its path, and returns its address. */
    put(path: string) {
      fs.mkdirSync(join(root.path, path, '..'), { recursive: true });
      fs.writeFileSync(join(root.path, path), path);
      return root.uri + path;
    },
    files: () =>
      (fs.readdirSync(root.path, { recursive: true }) as string[])
        .filter((path) => fs.statSync(join(root.path, path)).isFile())
        .sort(),
    erase: () => root.delete(),
  };
}
