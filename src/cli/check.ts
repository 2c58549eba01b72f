import { grade } from '../grading';
import type { Grade, Mode } from '../grading/types';
import { readMono } from '../node/audio';
import { InputError, messageOf } from '../node/errors';
import { listenTo } from '../node/listen';
import { loadModelFile, loadWordsModel } from '../node/model';
import type { Recogniser } from '../recognition';
import { formatPassage, parsePassage, type Passage } from '../quran';
import { readBatch, type Job } from './batch';
import { report, UNCLEAR_MESSAGE } from './report';
import { printable, printError, progressBar } from './terminal';

export interface CheckOptions {
  batch?: string;
  mode: Mode;
  endings?: boolean;
  model?: string;
  json?: boolean;
}

type Outcome = (Grade & { passage: Passage }) | { status: 'error'; message: string };

async function jobsFor(file: string | undefined, passage: string, list: string | undefined): Promise<Job[]> {
  if (list !== undefined && file !== undefined) throw new InputError('Give either a recording or --batch, not both.');
  if (list !== undefined) return readBatch(list);
  const usage = 'as in: hifz check take.m4a 112:1-4';
  if (file === undefined) throw new InputError(`Name a recording and its passage, ${usage}`);
  return [passage ? { id: file, audio: file, passage } : { id: file, problem: `Name the passage too, ${usage}` }];
}

function toJson(id: Job['id'], outcome: Outcome, mode: Mode) {
  if (outcome.status === 'error') return { id, ...outcome };
  const message = outcome.status === 'unclear' ? UNCLEAR_MESSAGE : undefined;
  const { status, passage, ...rest } = outcome;
  return { id, status, passage: formatPassage(passage), mode, message, ...rest };
}

export async function check(file: string | undefined, typedPassage: string, options: CheckOptions): Promise<void> {
  if (options.endings) throw new InputError('--endings needs an endings model, and none is available yet.');
  const jobs = await jobsFor(file, typedPassage, options.batch);

  let recogniser: Promise<Recogniser> | undefined;
  const getRecogniser = () => (recogniser ??= options.model ? loadModelFile(options.model) : loadWordsModel());
  const bar = progressBar('Listening');

  async function run(job: Job, index: number): Promise<Outcome> {
    if ('problem' in job) return { status: 'error', message: job.problem };
    try {
      const passage = parsePassage(job.passage);
      const showProgress = (fraction: number) => bar.update((index + fraction) / jobs.length);
      const evidence = await listenTo(readMono(job.audio), passage, getRecogniser, showProgress);
      return { passage, ...grade(evidence, options.mode) };
    } catch (error) {
      return { status: 'error', message: messageOf(error) };
    } finally {
      bar.clear();
    }
  }

  for (const [index, job] of jobs.entries()) {
    const outcome = await run(job, index);
    const label = options.batch ? `${printable(`${job.id}`)}: ` : '';
    if (outcome.status === 'error') process.exitCode = 1;
    if (options.json) console.log(JSON.stringify(toJson(job.id, outcome, options.mode)));
    else if (outcome.status === 'error') printError(label + outcome.message);
    else
      console.log(
        `${index > 0 ? '\n' : ''}${label}${report(outcome, options.mode, process.stdout.hasColors?.() ?? false)}`,
      );
  }
}
