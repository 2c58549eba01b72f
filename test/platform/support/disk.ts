import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { appendFile, readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import {
  FOLDERS,
  type FileName,
  type FileStore,
  type Folder,
  type ReadableFile,
  type SqlConnection,
} from '../../../src/platform/types';
import { tempFolder } from '../../support';

/** Real files in a temporary folder, on a disk that can be made to fill up. */
export class Disk implements FileStore {
  readonly folder = tempFolder();
  free = Infinity;
  isFull = false;
  /** Called before a file is written to or removed. Throwing from it fails that step. */
  beforeChange?: (step: string) => void;

  constructor() {
    for (const name of FOLDERS) mkdirSync(this.path(name));
  }

  path = (name: string) => join(this.folder, name);
  size = async (name: FileName) => (await stat(this.path(name)).catch(() => null))?.size ?? null;
  read = async (name: FileName, offset: number, length: number) =>
    Uint8Array.from((await readFile(this.path(name))).subarray(offset, offset + length));
  list = async (folder: Folder) => (await readdir(this.path(folder))).map((name): FileName => `${folder}/${name}`);
  sha256 = async (name: FileName) => sha256(await readFile(this.path(name)));
  freeBytes = async () => this.free;

  async remove(name: FileName) {
    this.beforeChange?.(`remove ${name}`);
    await rm(this.path(name), { force: true });
  }

  async append(name: FileName, bytes: Uint8Array) {
    this.beforeChange?.(`append ${name}`);
    if (this.isFull) throw new Error('ENOSPC: no space left on device, write');
    await appendFile(this.path(name), bytes);
  }
}

/** As the file picker would hand it over. */
export const asFile = (bytes: Uint8Array): ReadableFile => ({
  size: bytes.length,
  read: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
});

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export interface TestConnection extends SqlConnection {
  /** Called before each statement. Throwing from it fails that statement. */
  beforeQuery?: (sql: string) => void;
  /** As if the app had been killed: an open transaction is lost and nothing more is run. */
  kill(): void;
}

/** Real SQLite. */
export function openSqlite(file: string): TestConnection {
  const database = new Database(file);
  // Tests cut the process's work short, never the power.
  database.exec('pragma synchronous = off');
  const connection: TestConnection = {
    async query(sql, parameters) {
      connection.beforeQuery?.(sql);
      return database.all(sql, parameters as never);
    },
    close: async () => connection.kill(),
    kill: () => void (database.isOpen && database.close()),
  };
  return connection;
}
