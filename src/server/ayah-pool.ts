import type { Pool } from 'workerpool';
import { defaultWorkerCount, startPool } from '../node/pool';
import type { AyahTasks } from './ayah-tasks';

/** More would only wait for the upstream. */
const MAX_WORKERS = 4;
const IDLE_MS = 120_000;

/**
 * Does the tasks in other processes, so that the server answers from its cache meanwhile. The workers all start at the
 * first miss, and stop when there has been none for a while: a server whose cache is full holds no model.
 */
export function pooledAyahTasks(
  modelsFolder: string,
  { workers = Math.min(MAX_WORKERS, defaultWorkerCount()), idleMs = IDLE_MS } = {},
): AyahTasks {
  let pool: Pool | undefined;
  let running = 0;
  let idleTimer: NodeJS.Timeout | undefined;

  function start(): Pool {
    const started = startPool('server/ayah-worker', workers);
    // Each goes to a worker that is not busy. A failure is met again, and reported, by the task that needs the model.
    for (let i = 0; i < workers; i++) void started.exec('load', [modelsFolder]).catch(() => {});
    return started;
  }

  function stop(): void {
    void pool?.terminate();
    pool = undefined;
  }

  async function run<Result>(task: keyof AyahTasks, ...args: unknown[]): Promise<Result> {
    clearTimeout(idleTimer);
    running++;
    try {
      return await (pool ??= start()).exec(task, args);
    } finally {
      if (--running === 0) idleTimer = setTimeout(stop, idleMs);
    }
  }

  return { align: (request) => run('align', request), cutClips: (file, times) => run('cutClips', file, times) };
}
