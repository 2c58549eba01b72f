import { asText, BYTE_ORDER_MARK, csvLines } from '../formats/csv';
import { everydayWords } from '../quran';
import type { Job } from './batch';
import { listMistakes, listNotes, MISTAKE_TYPES, passageNames, remark, type Finding } from './summary';
import type { Outcome } from './outcome';
import { printable } from './terminal';

const COLUMNS = ['path', 'status', 'passage', 'score', ...MISTAKE_TYPES, 'mistakes', 'notes', 'message'];

/** Words are in everyday spelling, since a spreadsheet lacks the mushaf's font. */
function describe({ mark, kind, place, isOneWord, heard }: Finding): string {
  const word = isOneWord ? `: ${everydayWords(mark.surah, mark.ayah)[mark.wordIndex - 1]}` : '';
  return `${kind} ${place}${word}${heard ? ` (heard ${heard})` : ''}`;
}

export const csvHeader = (withId: boolean): string =>
  BYTE_ORDER_MARK + csvLines([[...(withId ? ['id'] : []), ...COLUMNS]]);

/** A passage starts with its surah's name, since a spreadsheet would read a bare `2:25` as a time. */
export function csvRow(job: Job, outcome: Outcome, withId: boolean): string {
  const parts = outcome.status === 'graded' ? outcome.parts : undefined;
  const mistakes = parts?.flatMap(listMistakes);
  const cells = [
    ...(withId ? [job.id] : []),
    'audio' in job ? job.audio : withId ? '' : job.id,
    outcome.status,
    passageNames(outcome),
    outcome.status === 'graded' ? outcome.score : '',
    ...MISTAKE_TYPES.map((type) => mistakes?.filter(({ mark }) => mark.type === type).length ?? ''),
    mistakes?.map(describe).join('; ') ?? '',
    parts?.flatMap(listNotes).map(describe).join('; ') ?? '',
    remark(outcome),
  ];
  return csvLines([cells.map((cell) => (typeof cell === 'string' ? asText(printable(cell)) : cell))]);
}
