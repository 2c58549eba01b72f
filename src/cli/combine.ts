import type { Graded } from '../grading';

/** One result for the passages that were found in a recording, in the order recited. Its `passage` is the first. */
export function combine<Part extends Graded>(parts: [Part, ...Part[]]): Part {
  // A key names a mark only within its passage, and a passage can be recited twice.
  const keyIn = (part: number, key: string) => (part === 0 ? key : `passage ${part + 1} ${key}`);
  const marks = parts.flatMap((part, i) => part.marks.map((mark) => ({ ...mark, markKey: keyIn(i, mark.markKey) })));
  const { clarity, clarityLevel } = parts.reduce((worst, part) => (part.clarity < worst.clarity ? part : worst));
  return {
    ...parts[0],
    score: Math.round((1000 * marks.filter(({ type }) => type === 'ok').length) / marks.length) / 10,
    clarity,
    clarityLevel,
    marks,
    stoppedEarly: parts.at(-1)!.stoppedEarly,
    otherPassage: parts.every((part) => part.otherPassage),
    drifts: parts.flatMap((part) => part.drifts),
    outOfOrder: parts.flatMap((part) => part.outOfOrder),
    added: parts.flatMap((part, i) =>
      part.added.map((added) => ({ ...added, markKeys: added.markKeys.map((key) => keyIn(i, key)) })),
    ),
  };
}
