import { randomUUID } from 'node:crypto';
import type { Choices, ClarityLevel, Grade, Mode } from '../../../src/grading/types';
import { localMoment } from '../../../src/platform/local-time';
import { ayahWords, parsePassage, passageAyahs, passageBetween, type Passage } from '../../../src/quran';
import { audioFileOf, Library } from '../../../src/storage';
import { Disk, openSqlite, type TestConnection } from './disk';

/** Stands in for evidence where the subject is what happens to a result, not how it is reached. */
export interface Script {
  /** Ayahs with a mistake in every mode. */
  mistakes?: number[];
  /** Ayahs with a mistake that only Hard hears. */
  slips?: number[];
  lastHeard?: number;
  clarityLevel?: ClarityLevel;
  otherPassage?: boolean;
  unclear?: boolean;
}

export function gradeScript(evidence: unknown, mode: Mode, choices: Choices): Grade {
  const script = evidence as Script & { passage: Passage };
  if (script.unclear) return { status: 'unclear' };
  const { mistakes = [], slips = [], lastHeard = Infinity, clarityLevel = 'clear', otherPassage = false } = script;
  const { start, end } = script.passage;
  const passage = choices.stoppedOnPurpose
    ? passageBetween(start, { ...end, ayah: Math.min(lastHeard, end.ayah) })
    : script.passage;
  const marks = passageAyahs(passage).map(({ surah, ayah }) => {
    const heardRight = ayah <= lastHeard && !mistakes.includes(ayah) && !(mode === 'hard' && slips.includes(ayah));
    return {
      surah,
      ayah,
      wordIndex: ayahWords(surah, ayah).length,
      markKey: `${ayah}`,
      type: (choices.overrules?.[ayah] ?? heardRight) ? 'ok' : 'wrong',
    };
  });
  const score = (100 * marks.filter(({ type }) => type === 'ok').length) / marks.length;
  return { status: 'graded', passage, score, clarityLevel, otherPassage, marks } as Grade;
}

/** A library on real SQLite and real files, with a clock that the test sets. */
export class TestLibrary {
  readonly disk = new Disk();
  sqlite!: TestConnection;
  library!: Library;
  now = localMoment('2027-03-01', '12:00');

  static open = () => new TestLibrary().restart();

  /** Kills the app and starts it again. */
  async restart(): Promise<this> {
    this.sqlite?.kill();
    this.sqlite = openSqlite(this.disk.path('hifz.db'));
    this.library = await Library.open(this.sqlite, {
      files: this.disk,
      grade: gradeScript,
      now: () => this.now,
      newId: randomUUID,
    });
    return this;
  }

  on(day: string, time = '12:00'): this {
    this.now = localMoment(day, time);
    return this;
  }

  /** Records a take, and gives the function that saves it. */
  async record(typed: string, { assisted, ...script }: Script & { assisted?: number[] } = {}) {
    const passage = parsePassage(typed);
    const { id } = await this.library.takes.begin(passage);
    await this.disk.append(audioFileOf(id), new Uint8Array(1000));
    if (assisted)
      await this.library.takes.setHelp(id, {
        assistedAyahs: passageAyahs(passage).filter(({ ayah }) => assisted.includes(ayah)),
        prompts: [],
      });
    const save = () =>
      this.library.takes.save(id, { evidence: { passage, ...script } as never, durationMs: 5000, choices: {} });
    return { id, save };
  }

  async recite(...take: Parameters<TestLibrary['record']>): Promise<string> {
    const { id, save } = await this.record(...take);
    await save();
    return id;
  }
}
