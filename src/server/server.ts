import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type ErrorRequestHandler, type Express, type Response, type Router } from 'express';
import { audioFolder } from '../media/media-source';
import { ayahWords, isAyah } from '../quran';
import { isHashedFile } from './hashed-file';
import type { ReferenceAudio } from './reference-audio';
import { UpstreamError } from './upstream';

export interface ServerOptions {
  host: string;
  /** 0 picks a free one. */
  port: number;
  modelsFolder: string;
  /** One for each reciter. */
  audio: ReferenceAudio[];
  /** Served under /packs. */
  packs?: Router;
  /** The built web app, served at the root. */
  appFolder?: string | undefined;
  /** Told of faults on the server's side. Never told who asked. */
  onFault?: (message: string) => void;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

const AUDIO_CACHING = { maxAge: '30d', dotfiles: 'allow' } as const;

function sendStatus(response: Response, status: number, message: string) {
  response.status(status).set('Cache-Control', 'no-store').type('text/plain').send(`${message}\n`);
}

function audioRoutes(audio: ReferenceAudio): Router {
  const routes = express.Router();

  routes.get(/^\/(\d{3})(\d{3})\.(?:mp3|json)$/, async (request, response, next) => {
    const [surah = 0, ayah = 0] = Object.values(request.params).map(Number);
    if (!isAyah(surah, ayah)) return next();
    const files = await audio.ayahFiles({ surah, ayah });
    response.sendFile(request.path.endsWith('.json') ? files.times : files.audio, AUDIO_CACHING);
  });

  routes.get(/^\/words\/([1-9]\d*)_([1-9]\d*)_([1-9]\d*)\.mp3$/, async (request, response, next) => {
    const [surah = 0, ayah = 0, wordIndex = 0] = Object.values(request.params).map(Number);
    const isWord = isAyah(surah, ayah) && wordIndex <= ayahWords(surah, ayah).length;
    const file = isWord && (await audio.wordFile({ surah, ayah }, wordIndex));
    if (file) response.sendFile(file, AUDIO_CACHING);
    else next();
  });

  return routes;
}

function createApp({ modelsFolder, audio, packs, appFolder, onFault }: ServerOptions): Express {
  const app = express().disable('x-powered-by');

  app.use((request, response, next) => {
    response.set('X-Content-Type-Options', 'nosniff');
    if (request.method === 'GET' || request.method === 'HEAD') next();
    else sendStatus(response.set('Allow', 'GET, HEAD'), 405, 'This server only serves files.');
  });

  // Revalidated at each use, since a better model can replace one under the same name.
  app.use('/models', express.static(modelsFolder, { index: false, redirect: false }));

  if (packs) app.use('/packs', packs);

  for (const each of audio) app.use(`/${audioFolder(each.reciter)}`, audioRoutes(each));

  if (appFolder) {
    const setHeaders = (response: Response, path: string) => {
      if (isHashedFile(path)) response.set('Cache-Control', 'public, max-age=31536000, immutable');
    };
    app.use(express.static(appFolder, { setHeaders }));
  }

  app.use((_request, response) => sendStatus(response, 404, 'There is no such file.'));

  const handleFault: ErrorRequestHandler = (error: Error & { status?: number }, _request, response, next) => {
    if (response.headersSent) return next(error);
    if (error.status !== undefined && error.status < 500) return sendStatus(response, error.status, error.name);
    onFault?.(error.message);
    if (error instanceof UpstreamError) sendStatus(response, 502, 'The reference audio could not be fetched.');
    else sendStatus(response, 500, 'The server could not make that file.');
  };
  return app.use(handleFault);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const server = createApp(options).listen(options.port, options.host);
  await once(server, 'listening');
  const { port, address, family } = server.address() as AddressInfo;
  const isLocal = ['127.0.0.1', '0.0.0.0', '::'].includes(address);
  const host = isLocal ? 'localhost' : family === 'IPv6' ? `[${address}]` : address;
  return {
    url: `http://${host}:${port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
