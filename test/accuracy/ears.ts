import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Evidence } from '../../src/grading';
import { Listener, type ListenerOptions } from '../../src/grading/listener';
import { loadModelFile } from '../../src/node/model';
import { FrameStream, VOWELS, type Frame, type Recogniser } from '../../src/recognition';
import { root } from '../support/needs';
import type { Recording } from './recordings';

type Heard = Pick<Recording, 'key' | 'audio' | 'passage'>;
export type Listen = (recording: Heard, options?: ListenerOptions) => Promise<Evidence>;

const hash = (content: string | Buffer) => createHash('sha256').update(content).digest('hex');

/** What a model heard is kept in build/, so that a change to the grader or to the other model is measured quickly. */
function remembering(model: string, recogniser: Recogniser) {
  const cache = join(root, 'build/accuracy', hash(readFileSync(model)));
  mkdirSync(cache, { recursive: true });
  return async ({ key, audio }: Heard): Promise<Frame[]> => {
    const file = join(cache, hash(key));
    if (!existsSync(file)) {
      const frames: Frame[] = [];
      const stream = new FrameStream(recogniser, (frame) => frames.push(frame));
      await stream.write(await audio());
      await stream.end();
      writeFileSync(file, serialize(frames));
    }
    return deserialize(readFileSync(file));
  };
}

export async function listenerWith(words: string, endings: string): Promise<Listen> {
  const { endings: second, ...recogniser } = await loadModelFile(words, endings);
  const hearWords = remembering(words, recogniser);
  const hearVowels = remembering(endings, { ...recogniser, session: second!, vocabulary: VOWELS });
  return async (recording, options) => {
    const [frames, vowels] = [await hearWords(recording), await hearVowels(recording)];
    const listener = new Listener(recording.passage, recogniser, options);
    frames.forEach((frame, i) => listener.hear({ ...frame, vowels: vowels[i].logProbs }));
    return listener.finish();
  };
}
