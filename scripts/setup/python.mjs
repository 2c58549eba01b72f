// Runs Python from .venv, first installing the requirements file that is the first argument.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { root, run } from './run.mjs';

const [requirements = '', ...args] = process.argv.slice(2);
const isWindows = process.platform === 'win32';
const python = join(root, '.venv', isWindows ? 'Scripts/python.exe' : 'bin/python');

if (!existsSync(python)) run(isWindows ? 'python' : 'python3', ['-m', 'venv', '.venv']);
run(python, ['-m', 'pip', 'install', '--quiet', '--disable-pip-version-check', '--requirement', requirements]);
run(python, args);
