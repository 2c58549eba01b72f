import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { InputError, unreadable } from '../node/errors';

export type Job = { id: string | number } & ({ audio: string; passage: string } | { problem: string });

const EXAMPLE = '{"id": "7", "audio": "a.wav", "passage": "112:1-4"}';

function parseLine(line: string): Record<string, unknown> | undefined {
  try {
    const value: unknown = JSON.parse(line);
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return undefined;
    // Field names ignore case. Otherwise a "Passage" would be dropped silently, and the place found from the audio.
    return Object.fromEntries(Object.entries(value).map(([name, field]) => [name.trim().toLowerCase(), field]));
  } catch {
    return undefined;
  }
}

/** A relative path starts at the list's folder, or else at the current one. */
function findAudio(audio: string, list: string): string {
  const besideList = resolve(dirname(list), audio);
  return existsSync(besideList) ? besideList : audio;
}

function toJob(line: string, number: number, list: string): Job {
  const fields = parseLine(line);
  const id = typeof fields?.id === 'string' || typeof fields?.id === 'number' ? fields.id : `line ${number}`;
  const bad = (cause: string) => ({ id, problem: `Line ${number} of ${list} ${cause}. Write it like ${EXAMPLE}.` });
  if (!fields) return bad('is not a JSON object');
  const { audio } = fields;
  // A whole number is a surah. A fraction is refused, since 2.10 and 2.1 are the same number.
  const passage = Number.isInteger(fields.passage) ? `${fields.passage}` : (fields.passage ?? '');
  if (typeof audio !== 'string' || audio.trim() === '') return bad('has no "audio" text');
  if (typeof passage !== 'string') return bad('has a "passage" that is not text');
  return { id, audio: findAudio(audio.trim(), list), passage };
}

/** One job for each line that is not blank. A bad line becomes a job with a problem, and stops no other. */
export async function readBatch(list: string): Promise<Job[]> {
  const text = new TextDecoder().decode(await readFile(list).catch(unreadable(list)));
  if (text.includes('\0')) throw new InputError(`${list} is not UTF-8 text. Save it as UTF-8.`);
  const jobs = text
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() ? [toJob(line.trim(), index + 1, list)] : []));
  if (jobs.length === 0) throw new InputError(`${list} is empty. Each line is like ${EXAMPLE}.`);
  return jobs;
}
