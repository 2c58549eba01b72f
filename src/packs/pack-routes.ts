import express, { type Router } from 'express';
import type { Filled, PackFolder } from './pack-folder';

/** Serves a folder of packs, and builds them on the first request. Any that failed is tried again on the next. */
export function packRoutes(packs: PackFolder, onFault?: (message: string) => void): Router {
  let filling: Promise<Filled> | undefined;

  async function fill(): Promise<Filled> {
    let filled: Filled | undefined;
    try {
      filled = await packs.fill();
      for (const { message } of filled.faults) onFault?.(message);
      return filled;
    } finally {
      if (filled?.faults.length !== 0) filling = undefined;
    }
  }

  const files = express.static(packs.folder, { index: false, redirect: false });
  const packFile = /^\/[a-z0-9-]+\.zip$/;
  return (
    express
      .Router()
      // A pack that is already built must not wait for one that is not.
      .get(packFile, files)
      .get(['/manifest.json', packFile], async (request, response, next) => {
        if ((await (filling ??= fill())).packs.length > 0) return files(request, response, next);
        response.status(502).set('Cache-Control', 'no-store').type('text/plain').send('No pack could be built.\n');
      })
  );
}
