import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { RECITER_IDS } from '../media/reciters';
import { codeOf, InputError, unreadable } from '../node/errors';
import { BUNDLED_MODELS } from '../node/model';
import { packRoutes } from '../packs/pack-routes';
import { pooledAlignAyah } from '../server/ayah-pool';
import { keepFreeOfDrafts } from '../server/files';
import { upstreamOf, type UpstreamOptions } from '../server/reciter-upstreams';
import { ReferenceAudio } from '../server/reference-audio';
import { startServer } from '../server/server';
import { cachedPacks, cacheRoot, type PackOptions } from './packs';
import { printError } from './terminal';

export interface ServeOptions extends UpstreamOptions, PackOptions {
  port: number;
  host: string;
  models?: string;
  app?: string;
}

/** The built web app. The package includes it, and in a checkout `npm start` builds it. */
const BUNDLED_APP = fileURLToPath(new URL('../../build/web', import.meta.url));

/** One for each upstream, so that two reciters are never mixed. */
function defaultCache(upstream: string): string {
  const { host, pathname } = new URL(upstream);
  const name = `${host}${pathname}`.replace(/\/$/, '').replace(/[^\w.-]/g, '_');
  return join(cacheRoot(), name);
}

export async function serve(options: ServeOptions): Promise<void> {
  const { port, host, models: modelsFolder = BUNDLED_MODELS } = options;
  const app = options.app ?? (existsSync(join(BUNDLED_APP, 'index.html')) ? BUNDLED_APP : undefined);
  for (const file of [join(modelsFolder, 'manifest.json'), ...(app ? [join(app, 'index.html')] : [])]) {
    await stat(file).catch(unreadable(file));
  }
  const sources = RECITER_IDS.map((reciter) => {
    const upstream = upstreamOf(reciter, options);
    return { reciter, upstream, folder: options.cache ?? defaultCache(upstream) };
  });
  for (const folder of new Set(sources.map((source) => source.folder))) await keepFreeOfDrafts(folder);
  const align = pooledAlignAyah(modelsFolder);
  const audio = sources.map((source) => new ReferenceAudio({ ...source, modelsFolder, align }));
  const packs = packRoutes(cachedPacks(options), printError);
  const server = await startServer({
    host,
    port,
    modelsFolder,
    audio,
    packs,
    appFolder: app,
    onFault: printError,
  }).catch((error: unknown) => {
    if (codeOf(error) !== 'EADDRINUSE') throw error;
    // A browser keeps the app's data by address, so moving to another port unasked would seem to lose it.
    throw new InputError(`Port ${port} is in use. Stop what is using it, or choose another with --port.`);
  });
  console.log(app ? `Open ${server.url} in a browser.` : `Serving models and reference audio at ${server.url}`);
}
