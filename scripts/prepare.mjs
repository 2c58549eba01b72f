// npm's `prepare` step. npm runs it in a checkout, before packing, and when it installs the package from git.
import { readdirSync, rmSync } from 'node:fs';
import { basename, isAbsolute, join, relative } from 'node:path';
import { buildCli, buildWeb } from './setup/build.mjs';
import { root, run } from './setup/run.mjs';

/** ONNX Runtime loads these on Windows only when asked for a GPU, which `hifz` never does. They take 80 MB. */
const GPU_LIBRARIES = ['DirectML.dll', 'dxcompiler.dll', 'dxil.dll'];

function removeGpuLibraries() {
  const folder = join(root, 'node_modules/onnxruntime-node/bin');
  for (const path of readdirSync(folder, { recursive: true, encoding: 'utf8' }))
    if (GPU_LIBRARIES.includes(basename(path))) rmSync(join(folder, path));
}

run(process.execPath, ['node_modules/patch-package/index.js', '--error-on-fail']);

// A checkout builds each thing when it is first needed. A package has no tools, so it must hold them ready.
const typedAt = relative(root, process.env.INIT_CWD ?? root);
const isForElsewhere = typedAt.startsWith('..') || isAbsolute(typedAt);
if (isForElsewhere || ['pack', 'publish'].includes(process.env.npm_command ?? '')) {
  delete process.env.HIFZ_WEB_BUILD;
  removeGpuLibraries();
  await buildCli();
  await buildWeb();
}
