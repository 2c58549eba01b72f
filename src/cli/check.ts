import type { Mode } from '../grading';
import { MADINAH } from '../quran';
import type { Job } from './batch';
import { jobsFor } from './jobs';
import { toJson } from './json-report';
import type { Outcome } from './outcome';
import type { PackOptions } from './packs';
import { reportAll } from './report';
import type { GradingOptions } from './run-job';
import { runJobs } from './run-jobs';
import { printable, printError, progressBar } from './terminal';

export interface CheckOptions extends GradingOptions, PackOptions {
  batch?: string;
  mushaf?: string;
  jobs?: number;
  json?: boolean;
  csv?: boolean;
  html?: string;
}

type Print = (job: Job, outcome: Outcome) => void;

function textPrinter(mode: Mode, isSingle: boolean): Print {
  const colour = process.stdout.hasColors?.() ?? false;
  let gap = '';
  return ({ id }, outcome) => {
    const label = isSingle ? '' : `${printable(`${id}`)}: `;
    if (outcome.status === 'error') printError(label + outcome.message);
    else console.log(gap + label + (outcome.status === 'graded' ? reportAll(outcome, mode, colour) : outcome.message));
    gap = '\n';
  };
}

async function startPrinting({ json, csv, batch, mode }: CheckOptions, isSingle: boolean): Promise<Print> {
  if (json) return ({ id }, outcome) => console.log(JSON.stringify(toJson(id, outcome, mode)));
  if (!csv) return textPrinter(mode, isSingle);
  const { csvHeader, csvRow } = await import('./csv-report');
  const withId = batch !== undefined;
  process.stdout.write(csvHeader(withId));
  return (job, outcome) => process.stdout.write(csvRow(job, outcome, withId));
}

/** `words` are the paths, then the passage. */
export async function check(words: string[], options: CheckOptions): Promise<void> {
  const { mushaf = MADINAH, font } =
    options.mushaf === undefined ? {} : await (await import('./packs')).mushafNamed(options.mushaf, options);
  const { jobs, isSingle } = await jobsFor(words, options.batch, mushaf);
  const html =
    options.html === undefined
      ? undefined
      : await (await import('./html-report')).HtmlReport.create(options.html, options.mode, mushaf, font);
  const print = await startPrinting(options, isSingle);
  const bar = progressBar('Listening');
  for await (const [job, outcome] of runJobs(jobs, mushaf, options, bar.update)) {
    bar.clear();
    if (outcome.status === 'error') process.exitCode = 1;
    print(job, outcome);
    await html?.add(`${job.id}`, outcome);
  }
  await html?.close();
}
