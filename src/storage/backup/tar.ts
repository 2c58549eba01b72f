// The little of POSIX ustar that a backup uses. The libraries need whole archives in memory, or streams that cannot seek.

export const BLOCK = 512;
export const END_OF_ARCHIVE = new Uint8Array(2 * BLOCK);

const FIELD = { name: 0, mode: 100, uid: 108, gid: 116, size: 124, time: 136, checksum: 148, type: 156, magic: 257 };

export interface Header {
  name: string;
  size: number;
  /** In seconds. */
  time: number;
}

const encoder = new TextEncoder();
const octal = (value: number, digits: number) => value.toString(8).padStart(digits, '0');

export const paddingAfter = (size: number) => (BLOCK - (size % BLOCK)) % BLOCK;

/** The name is ASCII, and at most 100 characters. */
export function encodeHeader({ name, size, time }: Header): Uint8Array {
  const block = new Uint8Array(BLOCK);
  const put = (field: keyof typeof FIELD, text: string) => block.set(encoder.encode(text), FIELD[field]);
  put('name', name);
  put('mode', '0000644');
  put('uid', '0000000');
  put('gid', '0000000');
  put('size', octal(size, 11));
  put('time', octal(time, 11));
  put('checksum', ' '.repeat(8));
  put('type', '0');
  put('magic', 'ustar\x0000');
  const checksum = block.reduce((sum, byte) => sum + byte, 0);
  put('checksum', `${octal(checksum, 6)}\0 `);
  return block;
}

/** Null unless the block is, to the byte, one that `encodeHeader` makes. */
export function decodeHeader(block: Uint8Array): Header | null {
  const text = (start: number, length: number) => String.fromCharCode(...block.subarray(start, start + length));
  const name = /^[\w./-]+(?=\0)/.exec(text(FIELD.name, 100))?.[0];
  const [size, time] = [FIELD.size, FIELD.time].map((start) => /^[0-7]{11}$/.exec(text(start, 11))?.[0]);
  if (!name || !size || !time) return null;
  const header = { name, size: parseInt(size, 8), time: parseInt(time, 8) };
  return encodeHeader(header).every((byte, index) => byte === block[index]) ? header : null;
}
