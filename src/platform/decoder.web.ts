import { SAMPLE_RATE } from '../recognition';
import type { DecodeAudio } from './types';
import { workerCaller } from './worker.web';

const HEADER_WAIT_MS = 3000;

const opus = workerCaller<{ decode: DecodeAudio }>('opus');

/** The first page of an Ogg file has a header of 28 bytes, and then names its codec. */
const isOggOpus = (bytes: Uint8Array) => new TextDecoder().decode(bytes.subarray(28, 36)) === 'OpusHead';

/** By the header, without decoding. Zero if that gives none. */
function statedSeconds(bytes: Uint8Array): Promise<number> {
  const url = URL.createObjectURL(new Blob([bytes as BlobPart]));
  const audio = Object.assign(new Audio(), { preload: 'metadata' });
  return new Promise<number>((resolve) => {
    // A tab in the background, or an iPhone without a tap, may load nothing and say nothing.
    setTimeout(resolve, HEADER_WAIT_MS, 0);
    audio.onerror = () => resolve(0);
    audio.onloadedmetadata = () => resolve(Number.isFinite(audio.duration) ? audio.duration : 0);
    audio.src = url;
  }).finally(() => {
    // A page may have only so many players, and this frees one at once.
    audio.removeAttribute('src');
    audio.load();
    URL.revokeObjectURL(url);
  });
}

export const decodeAudio: DecodeAudio = async (bytes, maxSeconds) => {
  // Safari reads Ogg only from version 18.4, so no browser is asked to.
  if (isOggOpus(bytes)) return opus((worker) => worker.decode(bytes, maxSeconds));
  if ((await statedSeconds(bytes)) > maxSeconds) return null;
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(bytes.slice().buffer);
  if (audio.duration > maxSeconds) return null;
  return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel));
};
