import { Failure } from '../../platform/failure';
import type { FileName, FileStore, Platform, ReadableFile } from '../../platform/types';
import { BLOCK, decodeHeader, encodeHeader, END_OF_ARCHIVE, paddingAfter } from './tar';

/** One entry is in memory at a time. The longest recording is half of this. */
export const MAX_ENTRY_BYTES = 16e6;
export const MAX_ENTRIES = 120_000;
/** The last entry, in the format of `sha256sum`. */
const CHECKSUMS = 'SHA256SUMS';

/** From 0 to 1. A throw from it stops the work, and nothing has changed. */
export type OnProgress = (fraction: number) => void;
export type Sha256 = Platform['sha256'];

export interface Entry {
  name: string;
  size: number;
  /** Where its content starts. */
  offset: number;
}

export const damaged = (detail: string, cause?: unknown) => new Failure('backup-damaged', detail, cause);
const cutOff = () => new Failure('backup-cut-off', 'The backup ends too soon.');
const tooLarge = (detail: string) => new Failure('backup-too-large', detail);

/** A tar file that ends with the checksum of every entry. */
export class ArchiveWriter {
  private readonly checksums: string[] = [];

  constructor(
    private readonly files: FileStore,
    private readonly file: FileName,
    private readonly sha256: Sha256,
    private readonly createdAt: number,
  ) {}

  async add(name: string, content: Uint8Array | string): Promise<void> {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    if (bytes.length > MAX_ENTRY_BYTES || this.checksums.length >= MAX_ENTRIES) throw tooLarge(`No room for ${name}.`);
    this.checksums.push(`${await this.sha256(bytes)}  ${name}\n`);
    const blocks = new Uint8Array(BLOCK + bytes.length + paddingAfter(bytes.length));
    blocks.set(encodeHeader({ name, size: bytes.length, time: Math.floor(this.createdAt / 1000) }));
    blocks.set(bytes, BLOCK);
    await this.files.append(this.file, blocks);
  }

  async finish(): Promise<void> {
    await this.add(CHECKSUMS, this.checksums.join(''));
    await this.files.append(this.file, END_OF_ARCHIVE);
  }
}

export async function entryAt(file: ReadableFile, position: number): Promise<Entry> {
  if (position + BLOCK > file.size) throw cutOff();
  const header = decodeHeader(await file.read(position, BLOCK));
  if (!header) throw damaged(`There is no entry at byte ${position}.`);
  const { name, size } = header;
  if (size > MAX_ENTRY_BYTES) throw tooLarge(`${name} claims ${size} bytes.`);
  if (position + BLOCK + size > file.size) throw cutOff();
  return { name, size, offset: position + BLOCK };
}

/** Detects a cut-off file from its last bytes alone. It allows for a line end that an editor may have added. */
async function hasEnding(file: ReadableFile): Promise<boolean> {
  const tail = await file.read(Math.max(0, file.size - END_OF_ARCHIVE.length), BLOCK);
  return tail.every((byte) => byte === 0);
}

export class ArchiveReader {
  private constructor(
    private readonly file: ReadableFile,
    private readonly sha256: Sha256,
    readonly entries: readonly Entry[],
    private readonly checksums: ReadonlyMap<string, string>,
  ) {}

  /** Reads the headers and the checksums, but no other content. */
  static async open(file: ReadableFile, sha256: Sha256): Promise<ArchiveReader> {
    if (!(await hasEnding(file))) throw cutOff();
    const entries: Entry[] = [];
    const after = ({ offset, size }: Entry) => offset + size + paddingAfter(size);
    let entry = await entryAt(file, 0);
    for (; entry.name !== CHECKSUMS; entry = await entryAt(file, after(entry))) {
      if (entries.push(entry) > MAX_ENTRIES) throw tooLarge('The backup has too many entries.');
    }
    const end = after(entry) + END_OF_ARCHIVE.length;
    if (end !== file.size) throw end > file.size ? cutOff() : damaged('Something follows the end of the backup.');

    const lines = new TextDecoder().decode(await file.read(entry.offset, entry.size)).split('\n');
    const checksums = new Map(entries.map(({ name }, index) => [name, lines[index]?.slice(0, 64) ?? '']));
    const listed = [...checksums].map(([name, checksum]) => `${checksum}  ${name}\n`);
    if (listed.length !== entries.length || listed.join('') !== lines.join('\n')) {
      throw damaged('The entries are not the ones that the checksums list.');
    }
    return new ArchiveReader(file, sha256, entries, checksums);
  }

  /** Checked on every read, since the file is not the app's own and can change in between. */
  async read({ name, offset, size }: Entry): Promise<Uint8Array> {
    const bytes = await this.file.read(offset, size);
    if ((await this.sha256(bytes)) !== this.checksums.get(name)) throw damaged(`${name} does not match its checksum.`);
    return bytes;
  }
}
