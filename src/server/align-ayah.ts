import pLimit from 'p-limit';
import { grade } from '../grading';
import type { WordTimes } from '../media/word-times';
import { readMono } from '../node/audio';
import { startDecoder } from '../node/audio/decoder';
import { InputError } from '../node/errors';
import { listenTo } from '../node/listen';
import { loadWordsModel } from '../node/model';
import { passageIn, type AyahRef } from '../quran';
import { SAMPLE_RATE, type Recogniser } from '../recognition';
import { lacksText } from './completeness';
import { wordTimes, type Recording } from './word-times';

async function decode(file: string, allowPartialLastFrame: boolean): Promise<Recording> {
  const blocks: Uint8Array[] = [];
  for await (const { samples } of readMono(file, { allowPartialLastFrame })) {
    blocks.push(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength));
  }
  return { samples: new Float32Array(new Uint8Array(Buffer.concat(blocks)).buffer), sampleRate: SAMPLE_RATE };
}

const recognisers = new Map<string, Recogniser>();

async function recogniserIn(modelsFolder: string): Promise<Recogniser> {
  const recogniser = recognisers.get(modelsFolder) ?? (await loadWordsModel(modelsFolder));
  recognisers.set(modelsFolder, recogniser);
  return recogniser;
}

/** Loads the decoder and the model side by side, and grades an empty take, which builds the grader's tables. */
export async function load(modelsFolder: string): Promise<void> {
  startDecoder();
  await listenTo([], passageIn(1, 1), () => recogniserIn(modelsFolder));
}

interface AlignRequest {
  file: string;
  ayah: AyahRef;
  /** The host said how much it would send, and sent it. */
  isWhole: boolean;
  modelsFolder: string;
}

/** `fault` ends a sentence that starts with the file's URL. */
type Alignment = { times: WordTimes } | { fault: string; isAudio: boolean };

async function align({ file, ayah, isWhole, modelsFolder }: AlignRequest): Promise<Alignment> {
  const recording = await decode(file, isWhole).catch((error: unknown) => {
    if (!(error instanceof InputError)) throw error;
  });
  if (!recording) return { fault: 'is not a whole audio file', isAudio: false };
  const passage = passageIn(ayah.surah, ayah.ayah);
  const evidence = await listenTo([{ ...recording, progress: 1 }], passage, () => recogniserIn(modelsFolder));
  const result = grade(evidence, 'easy');
  return result.status === 'graded' && !lacksText(result, recording)
    ? { times: wordTimes(recording, result.marks) }
    : { fault: `lacks much of the text of ${ayah.surah}:${ayah.ayah}`, isAudio: true };
}

/** Grading keeps the one thread busy, so two ayahs at once would both finish late. */
const oneAtATime = pLimit(1);

/** Grades an ayah's recording in this process, and finds its words' times if it is whole. */
export const alignAyah = (request: AlignRequest): Promise<Alignment> => oneAtATime(() => align(request));
