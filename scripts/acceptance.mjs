// `npm run acceptance`: all twelve checks, or those whose numbers are given.
import { spawnSync } from 'node:child_process';
import { install } from './setup/install.mjs';
import { root, toolEnv } from './setup/run.mjs';

install();
const args = ['--import=tsx', 'test/acceptance/run.ts', ...process.argv.slice(2)];
process.exitCode = spawnSync(process.execPath, args, { cwd: root, env: toolEnv, stdio: 'inherit' }).status ?? 1;
