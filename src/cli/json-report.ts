import type { Mode } from '../grading';
import { formatPassage } from '../quran';
import type { Job } from './batch';
import type { Outcome } from './outcome';

export function toJson(id: Job['id'], outcome: Outcome, mode: Mode) {
  if (outcome.status === 'error') return { id, ...outcome };
  const head = { id, status: outcome.status, passage: outcome.passage && formatPassage(outcome.passage), mode };
  if (outcome.status !== 'graded') return { ...head, message: outcome.message };
  const { status, passage, parts, added, ...rest } = outcome;
  return {
    ...head,
    passages: parts.map((part) => formatPassage(part.passage)),
    ...rest,
    added: added.map((each) => ({ ...each, source: formatPassage(each.source) })),
  };
}
