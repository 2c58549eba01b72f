import { wrap, type Remote } from 'comlink';

export type WorkerCaller<Api> = <T>(call: (api: Remote<Api>) => Promise<T>) => Promise<T>;

/**
 * Calls into one of the workers that scripts/build-web-workers.ts builds. It starts on first use. If it cannot load,
 * the calls reject rather than wait for ever, and the next call tries again.
 */
export function workerCaller<Api>(name: 'files' | 'model' | 'opus'): WorkerCaller<Api> {
  let running: { api: Remote<Api>; waiting: Set<(error: Error) => void> } | null = null;

  function start() {
    const worker = new Worker(`/workers/${name}.js`, { type: 'module' });
    const waiting = new Set<(error: Error) => void>();
    worker.onerror = () => {
      worker.terminate();
      running = null;
      for (const reject of waiting) reject(new Error(`The ${name} worker could not run.`));
    };
    return { api: wrap<Api>(worker), waiting };
  }

  return (call) => {
    const { api, waiting } = (running ??= start());
    return new Promise((resolve, reject) => {
      waiting.add(reject);
      void call(api)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });
  };
}
