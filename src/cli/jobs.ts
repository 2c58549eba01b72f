import { existsSync, statSync } from 'node:fs';
import { InputError, whyUnreadable } from '../node/errors';
import { parsePassage, type Mushaf, type Passage } from '../quran';
import { readBatch, type Job } from './batch';
import { audioFilesIn, isNamedAsAudio } from './folder';

const isFolder = (path: string) => existsSync(path) && statSync(path).isDirectory();
const isPath = (word: string) => existsSync(word) || isNamedAsAudio(word) || /[/\\]$/.test(word);

/** A passage of any length, or none if the text is blank. */
export const typedPassage = (text: string, mushaf: Mushaf): Passage | undefined =>
  text.trim() ? parsePassage(text, Infinity, mushaf) : undefined;

function isPassage(words: string[], mushaf: Mushaf): boolean {
  try {
    return !words.some((word) => isNamedAsAudio(word) || /[/\\]/.test(word)) && !!typedPassage(words.join(' '), mushaf);
  } catch {
    return false;
  }
}

/**
 * Paths come first, and the words after them are the passage. After a single file, a passage is one even if a folder
 * has its name: `take.wav 112` never means the folder `112`.
 */
export function splitArguments(words: string[], mushaf: Mushaf): { paths: string[]; passage: string } {
  const [first = '', ...rest] = words;
  const count = !isFolder(first) && isPassage(rest, mushaf) ? 1 : 2 + rest.findLastIndex(isPath);
  return { paths: words.slice(0, count), passage: words.slice(count).join(' ') };
}

async function jobsAt(path: string, passage: string): Promise<Job[]> {
  if (!isFolder(path)) return [{ id: path, audio: path, passage }];
  const jobs: Job[] = [];
  for await (const { path: id, error } of audioFilesIn(path)) {
    jobs.push(error ? { id, problem: whyUnreadable(id, error) } : { id, audio: id, passage });
  }
  return jobs;
}

/** `isSingle` is for one file named by itself, whose result needs no label. */
export async function jobsFor(
  words: string[],
  list: string | undefined,
  mushaf: Mushaf,
): Promise<{ jobs: Job[]; isSingle: boolean }> {
  if (list !== undefined && words.length > 0) throw new InputError('Give either a recording or --batch, not both.');
  if (list !== undefined) return { jobs: await readBatch(list), isSingle: false };
  if (words.length === 0) throw new InputError('Name a recording, as in: hifz check take.m4a 112:1-4');

  const { paths, passage } = splitArguments(words, mushaf);
  const isSingle = paths.length === 1 && !paths.some(isFolder);
  // A mistyped passage is refused once, not for each file.
  if (!isSingle) typedPassage(passage, mushaf);
  const jobs = (await Promise.all(paths.map((path) => jobsAt(path, passage)))).flat();
  if (jobs.length === 0) throw new InputError(`There is no audio file in ${paths.join(', ')}.`);
  return { jobs, isSingle };
}
