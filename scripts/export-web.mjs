// `npm run export:web -- [FOLDER]`: the web app and its models, ready for any static host.
import { cpSync, existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildCli, buildWeb } from './setup/build.mjs';
import { install } from './setup/install.mjs';
import { root, run } from './setup/run.mjs';

const [typed] = process.argv.slice(2);
const folder = typed ? resolve(process.env.INIT_CWD ?? '.', typed) : join(root, 'dist');

// An earlier export is written over, which keeps its reference audio. Someone's own site is not.
if (existsSync(folder) && readdirSync(folder).length > 0 && !existsSync(join(folder, 'models/manifest.json'))) {
  console.error(`${folder} holds other files. Name a new folder, or one that an export or hifz media has filled.`);
  process.exit(1);
}

install();
// First, so that a pack which cannot be built does not leave the folder without the app.
cpSync(await buildWeb(), folder, { recursive: true });
run(process.execPath, [await buildCli(), 'media', folder, '--no-audio']);
console.log(`The app is there too. For reference audio, run: npm run hifz -- media ${JSON.stringify(folder)}`);
