// What a model heard is kept in build/, so that a change to the grader is measured without running the model again.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSession } from '../../src/node/model';
import { loadRecogniser, type ModelSession, type Recogniser } from '../../src/recognition';

const hash = (before: string, content: Float32Array | Buffer) =>
  createHash('sha256').update(before).update(content).digest('hex');

async function cachedSession(path: string): Promise<ModelSession> {
  const session = await openSession(path);
  const folder = join('build/heard', hash('', readFileSync(path)));
  mkdirSync(folder, { recursive: true });
  async function cached(key: string, run: () => Promise<Float32Array>): Promise<Float32Array> {
    const file = join(folder, key);
    if (!existsSync(file)) writeFileSync(file, await run());
    return new Float32Array(new Uint8Array(readFileSync(file)).buffer);
  }
  return {
    ...session,
    hearWindow: (audio) => cached(hash('window', audio), () => session.hearWindow(audio)),
    begin() {
      const runChunk = session.begin();
      const unheard: Float32Array[] = [];
      let key = '';
      return (audio) => {
        unheard.push(audio);
        return cached((key = hash(key, audio)), async () => {
          while (unheard.length > 1) await runChunk(unheard.shift()!);
          return runChunk(unheard.shift()!);
        });
      };
    },
  };
}

export const loadCachedModel = async (words: string, endings: string): Promise<Recogniser> =>
  loadRecogniser(await cachedSession(words), await cachedSession(endings));
