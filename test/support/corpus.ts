import { readFileSync } from 'node:fs';
import { decode } from './audio';
import { fixture } from './needs';

export interface Clip {
  /** The table's other columns. */
  row: Record<string, string>;
  audio(): Float32Array;
}

/** The rows of one of the corpus's tables, such as `recitation`. */
export function corpusClips(table: string): Clip[] {
  const [names, ...rows] = readFileSync(fixture('corpus', `${table}.tsv`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
  return rows.map((cells) => {
    const row = Object.fromEntries(names.map((name, column) => [name, cells[column]]));
    const span = ['-ss', `${row.start_ms}ms`, '-to', `${row.end_ms}ms`];
    return { row, audio: () => decode(fixture('corpus', 'audio', `${row.voice}.opus`), span) };
  });
}
