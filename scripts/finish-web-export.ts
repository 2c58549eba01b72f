// Turns the folder that `expo export` wrote into an app that can be installed and opened offline.
import { createHash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { buildSync } from 'esbuild';
import app from '../app.config';
import { SHARE_PATH } from '../src/platform/workers/shared-files';
import { isHashedFile } from '../src/server/hashed-file';

const root = join(__dirname, '..');
const SERVICE_WORKER = 'service-worker.js';
const ICON_SIZES = [192, 512];
/** Puts the installed app in the system's share sheet. The service worker answers, so the files reach no server. */
const SHARE_TARGET = {
  action: SHARE_PATH,
  method: 'POST',
  enctype: 'multipart/form-data',
  params: { files: [{ name: 'notes', accept: ['audio/*', 'application/ogg', '.opus', '.ogg', '.oga', '.m4a'] }] },
};
const HEAD = '<link rel="manifest" href="/manifest.webmanifest"><link rel="apple-touch-icon" href="/icon-192.png">';

function addManifest(folder: string): void {
  const icons = ICON_SIZES.map((size) => {
    copyFileSync(join(root, `assets/icons/icon-${size}.png`), join(folder, `icon-${size}.png`));
    return { src: `/icon-${size}.png`, sizes: `${size}x${size}`, type: 'image/png', purpose: 'any maskable' };
  });
  const colour = app.web?.themeColor;
  const manifest = { name: app.name, description: app.description, start_url: '/', display: 'standalone', icons };
  writeFileSync(
    join(folder, 'manifest.webmanifest'),
    JSON.stringify({ ...manifest, theme_color: colour, background_color: colour, share_target: SHARE_TARGET }),
  );

  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace(HEAD, '').replace('</head>', `${HEAD}</head>`));
}

function addServiceWorker(folder: string): void {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(join(folder, file)).isFile() && ![SERVICE_WORKER, 'metadata.json'].includes(file))
    .sort();
  const hashOf = (file: string) =>
    createHash('md5')
      .update(readFileSync(join(folder, file)))
      .digest('hex');
  const appFiles = files.map((file) => ({
    url: encodeURI(`/${file.replaceAll(sep, '/')}`),
    revision: isHashedFile(file) ? null : hashOf(file),
  }));
  buildSync({
    entryPoints: [join(root, 'src/platform/workers/service-worker.ts')],
    outfile: join(folder, SERVICE_WORKER),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(appFiles) },
  });
}

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: tsx scripts/finish-web-export.ts FOLDER');
addManifest(folder);
addServiceWorker(folder);
