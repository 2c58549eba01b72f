// The program that `run-jobs.ts` starts.
import { worker, workerEmit } from 'workerpool';
import { runJob, type GradingOptions, type ParsedJob } from './run-job';

worker({ runJob: (job: ParsedJob, options: GradingOptions) => runJob(job, options, workerEmit) });
