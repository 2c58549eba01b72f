import type { FileHandle } from 'node:fs/promises';

/** How each container starts. HEIC photos are MP4 too, so its brands are listed. */
const SIGNATURE =
  /^(RIFF.{4}WAVE|FORM.{4}AIF|caff\0|fLaC|OggS\0|ID3.\0|#!AMR|.E\xdf\xa3|.{4}ftyp(M4[AB]|mp4|iso|3g|qt|dash))/s;

/** An MP3 with no tag has no signature. */
export async function hasAudioSignature(file: FileHandle): Promise<boolean> {
  const { buffer } = await file.read({ buffer: Buffer.alloc(12), position: 0 });
  return SIGNATURE.test(buffer.toString('latin1'));
}
