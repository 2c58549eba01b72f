import { fold, greedyDecoder } from '../../src/grading/finding/sounds';
import { editDistance } from '../../src/grading/verdict/modes';
import { loadWordsModel } from '../../src/node/model';
import { ayahEntries, formsOf, type AyahRef } from '../../src/quran';
import { FrameStream } from '../../src/recognition';
import { RATE } from './audio';

const isAudible = (sample: number) => Math.abs(sample) > 0.005;
/** Every so many samples of a clip are compared. */
const STRIDE = 37;

let model: ReturnType<typeof loadWordsModel> | undefined;

/** The stretch of a recording whose waveform is nearest to the clip's, in milliseconds. */
function placeOf(padded: Float32Array, recording: Float32Array): number[] {
  const clip = padded.subarray(padded.findIndex(isAudible), padded.findLastIndex(isAudible));
  let best = { start: 0, error: Infinity };
  for (let start = 0; start < recording.length; start++) {
    let error = 0;
    for (let i = 0; i < clip.length && error < best.error; i += STRIDE)
      error += (clip[i] - (recording[start + i] ?? 0)) ** 2;
    if (error < best.error) best = { start, error };
  }
  return [best.start, best.start + clip.length].map((sample) => (1000 * sample) / RATE);
}

/**
 * Which words of an ayah's recording a clip of it holds, by their numbers: the run of one or two that is nearest to the
 * sounds at its place. The model is given no text, so this does not rest on the alignment that cut the clip.
 */
export async function wordsInClip(clip: Float32Array, recording: Float32Array, { surah, ayah }: AyahRef) {
  const [fromMs, toMs] = placeOf(clip, recording);
  const recogniser = await (model ??= loadWordsModel());
  const pick = greedyDecoder(recogniser.vocabulary);
  let heard = '';
  const stream = new FrameStream(recogniser, (frame) => {
    const sound = pick(frame, 0);
    if (sound && frame.startMs >= fromMs && frame.startMs < toMs) heard += sound.likeliest;
  });
  await stream.write(recording);
  await stream.end();

  const words = ayahEntries(surah, ayah).map((entry) => formsOf(entry).map(({ sounds }) => fold(sounds)));
  const runs = words.flatMap((forms, index) =>
    forms.flatMap((sounds) => [
      { numbers: [index + 1], sounds },
      ...(words[index + 1] ?? []).map((next) => ({ numbers: [index + 1, index + 2], sounds: sounds + next })),
    ]),
  );
  const distance = ({ sounds }: { sounds: string }) => editDistance(heard, sounds);
  const none = { numbers: [], sounds: '' };
  return runs.reduce((nearest, run) => (distance(run) < distance(nearest) ? run : nearest), none).numbers;
}
