import { MADINAH, parsePassage, rangeOf, type IndexRange, type Mushaf, type Passage } from '../../src/quran';
import { addDays, endDay, FIRST_STATE, plannedWork, setDay, type DayRecord, type Plan } from '../../src/revision';

export const rangesIn = (...typed: string[]): IndexRange[] =>
  typed.map((each) => rangeOf(parsePassage(each, Infinity)));

export const indexesIn = (ranges: readonly IndexRange[]): number[] =>
  ranges.flatMap(({ startIndex, endIndex }) =>
    Array.from({ length: endIndex - startIndex + 1 }, (_, i) => startIndex + i),
  );

/** Someone who follows a plan, with no database. The first day is a Monday. */
export class Pupil {
  private state = FIRST_STATE;
  record: DayRecord;

  constructor(
    plan: Plan,
    known: IndexRange[] = [],
    readonly mushaf: Mushaf = MADINAH,
  ) {
    this.record = { day: '2027-03-01', plan, ticked: known, assignments: [], recitations: [] };
  }

  get set() {
    return setDay(this.state, this.record, this.mushaf);
  }

  get work() {
    return plannedWork(this.set, 1);
  }

  /** The mistakes and prompts are the indexes of their ayahs. */
  recite(passage: Passage, mistakes: number[] = [], prompts: number[] = []): this {
    this.record.recitations = [...this.record.recitations, { ...rangeOf(passage), mistakes, prompts }];
    return this;
  }

  nextDay(): this {
    this.state = endDay(this.set);
    this.record = { day: addDays(this.record.day, 1), ticked: [], assignments: [], recitations: [] };
    return this;
  }
}
