import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import express from 'express';
import { buildWeb } from '../../scripts/setup/build.mjs';
import { DEFAULT_RECITER, RECITER_IDS } from '../../src/media/reciters';
import { PackFolder } from '../../src/packs/pack-folder';
import { packRoutes } from '../../src/packs/pack-routes';
import { ReferenceAudio } from '../../src/server/reference-audio';
import { startServer, type RunningServer } from '../../src/server/server';
import { fixture, root } from './needs';
import { packUpstream } from './packs';
import { tempFolder } from './temp';

/** Any request handler, on a free loopback port. */
export async function listen(handler: RequestListener): Promise<RunningServer> {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Answers as the upstream host does, for the ayahs in the media sample. */
export const sampleUpstream = (sample = 'media-sample'): RequestListener =>
  express().use(express.static(fixture(sample)));

/** Options that point every upstream of `hifz serve` at one address, since the defaults are on the internet. */
export const everyUpstreamAt = (url: string): string[] => [
  `--upstream=${url}`,
  `--pack-upstream=${url}`,
  ...RECITER_IDS.filter((id) => id !== DEFAULT_RECITER).map((id) => `--reciter-upstream=${id}=${url}`),
];

export interface MediaOptions {
  modelsFolder?: string;
  port?: number;
  /** A folder of ayahs that Alafasy's upstream has besides the sample's. */
  moreAyahs?: string;
}

/** The real media server, with an empty cache and the media samples as the upstreams of Alafasy and Minshawi. */
export async function serveMedia(options: MediaOptions & { appFolder?: string } = {}) {
  const { appFolder, modelsFolder = join(root, 'models'), port = 0, moreAyahs } = options;
  const upstreams = {
    alafasy: await listen(moreAyahs ? express().use(express.static(moreAyahs), sampleUpstream()) : sampleUpstream()),
    minshawi: await listen(sampleUpstream('media-sample-minshawi')),
    packs: await listen(packUpstream()),
  };
  const audio = (['alafasy', 'minshawi'] as const).map(
    (reciter) => new ReferenceAudio({ folder: tempFolder(), reciter, upstream: upstreams[reciter].url, modelsFolder }),
  );
  const packs = packRoutes(new PackFolder(tempFolder(), upstreams.packs.url));
  const server = await startServer({ host: '127.0.0.1', port, modelsFolder, audio, packs, appFolder });
  const all = [server, ...Object.values(upstreams)];
  return { url: server.url, close: async () => void (await Promise.all(all.map((each) => each.close()))) };
}

/** The same with the web app. */
export async function serveApp(options: MediaOptions = {}): Promise<RunningServer> {
  return serveMedia({ ...options, appFolder: await buildWeb() });
}
