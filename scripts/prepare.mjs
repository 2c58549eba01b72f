// npm's `prepare` step. npm runs it in a checkout, before packing, and when it installs the package from git.
import { isAbsolute, relative } from 'node:path';
import { buildCli, buildWeb } from './setup/build.mjs';
import { root, run } from './setup/run.mjs';

run(process.execPath, ['node_modules/patch-package/index.js', '--error-on-fail']);

// A checkout builds each thing when it is first needed. A package has no tools, so it must hold them ready.
const typedAt = relative(root, process.env.INIT_CWD ?? root);
const isForElsewhere = typedAt.startsWith('..') || isAbsolute(typedAt);
if (isForElsewhere || ['pack', 'publish'].includes(process.env.npm_command ?? '')) {
  delete process.env.HIFZ_WEB_BUILD;
  await buildCli();
  await buildWeb();
}
