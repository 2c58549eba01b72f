import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { tempFolder } from '../../support';

/** expo-file-system 57: synchronous, takes file URIs, and gives a size of 0 for a file that is not there. */
export function fakeFileSystem() {
  class Entry {
    readonly uri: string;
    readonly path: string;

    constructor(parent: { uri: string } | string, name = '') {
      this.path = join(fileURLToPath(typeof parent === 'string' ? parent : parent.uri), name);
      this.uri = pathToFileURL(this.path).href;
    }

    get name() {
      return basename(this.path);
    }

    get exists() {
      return fs.existsSync(this.path);
    }
  }

  class File extends Entry {
    get size() {
      return this.exists ? fs.statSync(this.path).size : 0;
    }

    create = () => fs.writeFileSync(this.path, '', { flag: 'wx' });
    base64 = async () => fs.readFileSync(this.path, 'base64');
    move = async (to: File) => fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL) ?? this.delete();
    delete = () => fs.unlinkSync(this.path);
    write = (bytes: Uint8Array) => fs.writeFileSync(this.path, bytes);

    open(mode: 'r' | 'wa') {
      const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
      return {
        offset: mode === 'wa' ? this.size : 0,
        close: () => fs.closeSync(descriptor),
        readBytes(length: number) {
          assert.equal(mode, 'r');
          const bytes = new Uint8Array(length);
          return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
        },
        writeBytes(bytes: Uint8Array) {
          this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
        },
      };
    }
  }

  class Directory extends Entry {
    create = ({ idempotent = false } = {}) => void fs.mkdirSync(this.path, { recursive: idempotent });
    delete = () => fs.rmSync(this.path, { recursive: true });
    list = () => fs.readdirSync(this.path).map((name) => new File(this, name));
  }

  // A space tells escaped paths from bare ones.
  const [document, cache] = ['App Documents', 'App Cache'].map(
    (name) => new Directory({ uri: pathToFileURL(tempFolder()).href }, name),
  );
  for (const folder of [document, cache]) folder!.create();
  return {
    File,
    Directory,
    FileMode: { ReadOnly: 'r', Append: 'wa' },
    Paths: { document, cache, availableDiskSpace: 1e10 },
  };
}
