import { messageOf } from '../node/errors';
import type { Mushaf } from '../quran';
import type { Job } from './batch';
import { mapInOrder } from './in-order';
import { typedPassage } from './jobs';
import type { Outcome } from './outcome';
import { runJob, type GradingOptions, type RunJob } from './run-job';

/** How many jobs each worker may run ahead of the output, so that one long recording leaves no worker idle. */
const JOBS_AHEAD = 32;

interface Runner {
  run: RunJob;
  ahead: number;
  close?(): Promise<void>;
}

async function chooseRunner(jobCount: number, wanted: number | undefined): Promise<Runner> {
  const here = { run: runJob, ahead: 1 };
  if (jobCount === 1) return here;
  const { defaultWorkerCount, startPool } = await import('../node/pool');
  const workers = Math.min(jobCount, wanted ?? defaultWorkerCount());
  if (workers === 1) return here;
  const pool = startPool('cli/check-worker', workers);
  return {
    run: async (job, options, onProgress) => pool.exec('runJob', [job, options], { on: onProgress }),
    ahead: workers * JOBS_AHEAD,
    close: async () => await pool.terminate(true),
  };
}

/** Grades on several cores, and gives the outcomes in the jobs' order. */
export async function* runJobs(
  jobs: Job[],
  mushaf: Mushaf,
  options: GradingOptions & { jobs?: number },
  onProgress: (fraction: number) => void,
): AsyncGenerator<[Job, Outcome]> {
  const runner = await chooseRunner(jobs.length, options.jobs);
  let total = 0;
  async function work(job: Job): Promise<Outcome> {
    let done = 0;
    const advance = (fraction: number) => {
      total += fraction - done;
      done = fraction;
      onProgress(total / jobs.length);
    };
    try {
      if ('problem' in job) return { status: 'error', message: job.problem };
      return await runner.run({ audio: job.audio, passage: typedPassage(job.passage, mushaf) }, options, advance);
    } catch (error) {
      // A mistyped passage, or a worker that crashed.
      return { status: 'error', message: messageOf(error) };
    } finally {
      advance(1);
    }
  }
  try {
    yield* mapInOrder(jobs, runner.ahead, work);
  } finally {
    await runner.close?.();
  }
}
