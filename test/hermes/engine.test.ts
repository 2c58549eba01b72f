import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { transformFileAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';
import { loadWordsModel } from '../../src/node/model';
import { FrameStream, type Recogniser } from '../../src/recognition';
import { needs, recitation, root, tempFile, wordAudio } from '../support';
import { gradesOf, type ModelOutput } from './marks';

const FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string];
const hasHermes = FOLDER && (process.platform !== 'linux' || process.arch === 'x64');
const options = hasHermes ? needs('fixtures', 'ffmpeg') : { skip: 'hermes-engine-cli has no build for this machine' };

/** The Hermes on npm is older than the phones', which has `at`. */
const AT = `[Array.prototype, String.prototype, Object.getPrototypeOf(Int8Array.prototype)].forEach(function (type) {
  Object.defineProperty(type, 'at', { value: function (i) { return this[i < 0 ? this.length + i : i]; } });
});`;

/** Babel lowers the syntax, as it does for a phone. This Hermes has no classes and no block scope. */
const lowered: Plugin = {
  name: 'babel',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const caller = { name: 'metro', platform: 'android', supportsStaticESM: true };
      const preset = ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0' }];
      return { contents: (await transformFileAsync(path, { presets: [preset], caller, cwd: root })).code };
    }),
};

async function inHermes(takes: ModelOutput[]): Promise<unknown> {
  const data = JSON.stringify(JSON.stringify(takes));
  const contents = `import { gradesOf } from './marks'; print(JSON.stringify(JSON.parse(${data}).map(gradesOf)));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    banner: { js: AT },
    target: 'es2018',
    plugins: [lowered],
    write: false,
  });
  const hermes = join(root, 'node_modules/hermes-engine-cli', FOLDER, 'hermes');
  const script = tempFile('engine.js', outputFiles[0].contents);
  return JSON.parse(execFileSync(hermes, ['-w', script], { encoding: 'utf8', maxBuffer: 1 << 26 }));
}

async function modelOutput(recogniser: Recogniser, passage: string, audio: Float32Array): Promise<ModelOutput> {
  const frames: ModelOutput['frames'] = [];
  const stream = new FrameStream(recogniser, ({ logProbs, power }) => frames.push({ logProbs: [...logProbs], power }));
  await stream.write(audio);
  await stream.end();
  return { passage, vocabulary: recogniser.vocabulary, frameMs: recogniser.frameMs, frames };
}

test('Hermes gives the same marks as Node on the real model’s output', options, async () => {
  const recogniser = await loadWordsModel();
  const swapped = recitation('112', { omit: '112:2:2', insert: wordAudio('112:4:4') });
  const heard = await modelOutput(recogniser, '112', swapped);
  // Against the wrong surah too, which takes the search through every kind of mistake.
  const takes = [heard, { ...heard, passage: '113' }];

  const inNode = takes.map(gradesOf);
  const types = inNode.flat().flatMap((result) => (result.status === 'graded' ? result.marks : []));
  assert.ok(types.some(({ type }) => type === 'ok') && types.some(({ type }) => type !== 'ok'));
  assert.deepEqual(await inHermes(takes), inNode);
});
