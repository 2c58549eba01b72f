import { asText, BYTE_ORDER_MARK, csvLines } from '../formats/csv';
import type { Job } from './batch';
import { listMistakes, MISTAKE_TYPES, passageName, remark, type Mistake } from './summary';
import type { Outcome } from './outcome';
import { printable } from './terminal';

const COLUMNS = ['path', 'status', 'passage', 'score', ...MISTAKE_TYPES, 'mistakes', 'message'];

const describe = ({ label, words, heard }: Mistake) =>
  `${label}${words && `: ${words}`}${heard ? ` (heard ${heard})` : ''}`;

export const csvHeader = (withId: boolean): string =>
  BYTE_ORDER_MARK + csvLines([[...(withId ? ['id'] : []), ...COLUMNS]]);

/** A passage starts with its surah's name, since a spreadsheet would read a bare `2:25` as a time. */
export function csvRow(job: Job, outcome: Outcome, withId: boolean): string {
  const mistakes = outcome.status === 'graded' ? listMistakes(outcome) : undefined;
  const cells = [
    ...(withId ? [job.id] : []),
    'audio' in job ? job.audio : withId ? '' : job.id,
    outcome.status,
    outcome.passage ? passageName(outcome.passage) : '',
    outcome.status === 'graded' ? outcome.score : '',
    ...MISTAKE_TYPES.map((type) => mistakes?.filter((mistake) => mistake.type === type).length ?? ''),
    mistakes?.map(describe).join('; ') ?? '',
    remark(outcome),
  ];
  return csvLines([cells.map((cell) => (typeof cell === 'string' ? asText(printable(cell)) : cell))]);
}
