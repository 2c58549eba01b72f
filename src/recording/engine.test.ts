import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import * as ort from 'onnxruntime-node';
import { withWrongEnding } from '../../test/acceptance/staging';
import { needs, root } from '../../test/support';
import type { Models } from '../media';
import { passageIn } from '../quran';
import { wrapOrtSession } from '../recognition';
import { createEngine } from './engine';

function engineWith(files: { words: string; endings: string | null }) {
  const settings = { mode: 'medium' as const, checkEndings: false };
  const models = { installedFile: (kind) => files[kind], removeIfDamaged: async () => false } as unknown as Models;
  const open = async (file: string) =>
    wrapOrtSession(ort, await ort.InferenceSession.create(join(root, 'models', file), { intraOpNumThreads: 1 }));
  return { settings, engine: createEngine(models, open, () => settings) };
}

test(
  'endings are judged only while the setting is on and their model is there',
  needs('fixtures', 'ffmpeg'),
  async () => {
    const files = { words: 'words.onnx', endings: null };
    const { engine, settings } = engineWith(files);
    async function hearsEndings() {
      const take = await engine.follow(passageIn(112, 1));
      await take.hear(withWrongEnding());
      return (await take.finish())[0].words.some(({ rivals }) => rivals?.some(({ kind }) => kind === 'ending'));
    }
    settings.checkEndings = true;
    assert.equal(await hearsEndings(), false);
    files.endings = 'endings.onnx';
    assert.equal(await hearsEndings(), true);
    settings.checkEndings = false;
    assert.equal(await hearsEndings(), false);
  },
);

test('an endings model that does not fit is named as the cause, and turning it off is enough', async () => {
  const { engine, settings } = engineWith({ words: 'words.onnx', endings: 'words.onnx' });
  settings.checkEndings = true;
  await assert.rejects(engine.prepare(), { code: 'endings-unusable' });
  settings.checkEndings = false;
  await engine.prepare();
});
