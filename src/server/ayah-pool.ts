import type { Pool } from 'workerpool';
import { defaultWorkerCount, startPool } from '../node/pool';
import type { alignAyah } from './align-ayah';

/** With more workers than this, the upstream is the bottleneck. */
const MAX_WORKERS = 4;
const IDLE_MS = 120_000;

/**
 * Runs `alignAyah` in other processes, so that the server answers from its cache meanwhile. The workers all start at the
 * first miss, and stop when there has been none for a while: a server whose cache is full holds no model.
 */
export function pooledAlignAyah(
  modelsFolder: string,
  { workers = Math.min(MAX_WORKERS, defaultWorkerCount()), idleMs = IDLE_MS } = {},
): typeof alignAyah {
  let pool: Pool | undefined;
  let running = 0;
  let idleTimer: NodeJS.Timeout | undefined;

  function start(): Pool {
    const started = startPool('server/ayah-worker', workers);
    // One `load` for each worker. If it fails, that worker's first ayah fails in the same way and reports it.
    for (let i = 0; i < workers; i++) void started.exec('load', [modelsFolder]).catch(() => {});
    return started;
  }

  function stop(): void {
    void pool?.terminate();
    pool = undefined;
  }

  return async (request) => {
    clearTimeout(idleTimer);
    running++;
    try {
      return await (pool ??= start()).exec('alignAyah', [request]);
    } finally {
      if (--running === 0) idleTimer = setTimeout(stop, idleMs);
    }
  };
}
