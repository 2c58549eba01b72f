// Metro cannot bundle ONNX Runtime or an audio worklet, so these go into public/, which the export copies as it is.
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

const root = join(__dirname, '..');
const outdir = join(process.argv[2] ?? join(root, 'public'), 'workers');
const RUNTIME = 'ort-wasm-simd-threaded.wasm';

buildSync({
  entryPoints: ['files', 'microphone', 'model', 'opus'].map((name) => join(root, `src/platform/workers/${name}.ts`)),
  outdir,
  bundle: true,
  minify: true,
  format: 'esm',
  // 4 MB that the Opus decoder loads only to enhance speech, which it is not asked to.
  external: ['@wasm-audio-decoders/opus-ml'],
  target: 'es2022',
});
copyFileSync(require.resolve(`onnxruntime-web/${RUNTIME}`), join(outdir, RUNTIME));
