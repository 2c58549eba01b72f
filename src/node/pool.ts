import { availableParallelism, totalmem } from 'node:os';
import { pool, type Pool } from 'workerpool';
import { childProgram } from './program';

/** A worker with its models and its decoder. */
const WORKER_BYTES = 500e6;

/** One for each core, or as many as fit in half the memory. */
export function defaultWorkerCount(): number {
  const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  return Math.max(1, Math.min(availableParallelism(), Math.floor(memory / 2 / WORKER_BYTES)));
}

/** Processes, not threads: if native code crashes on one file, the other files are still graded. */
export function startPool(program: string, workers: number): Pool {
  const { file, nodeOptions } = childProgram(program);
  const forkOpts = { execArgv: nodeOptions, serialization: 'advanced' } as const;
  return pool(file, { workerType: 'process', minWorkers: workers, maxWorkers: workers, forkOpts });
}
