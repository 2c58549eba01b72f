import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import type { Choices, ClarityLevel, Grade, Graded, Mode } from '../../../src/grading/types';
import { localMoment } from '../../../src/platform/local-time';
import { ayahWords, parsePassage, passageAyahs, passageBetween, type Passage } from '../../../src/quran';
import { audioFileOf, Household, type Identities, type Library, type RestoreMode } from '../../../src/storage';
import type { Grader } from '../../../src/storage/results';
import { asFile, Disk, openSqlite, sha256, type TestConnection } from './disk';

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
  drifts?: Graded['drifts'];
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
      type: (choices.overrules?.[ayah] ?? heardRight) ? 'ok' : ayah > lastHeard ? 'missed' : 'wrong',
    };
  });
  const score = (100 * marks.filter(({ type }) => type === 'ok').length) / marks.length;
  // A real result marks the first word too, which shows that the first ayah was said from its start.
  const opening = { ...start, wordIndex: 1, markKey: 'opening', type: 'ok' };
  return {
    status: 'graded',
    passage,
    score,
    clarityLevel,
    otherPassage,
    added: [],
    drifts: script.drifts ?? [],
    marks: [opening, ...marks],
  } as Grade;
}

/** A phone's storage on real SQLite and real files, with a clock that the test sets. */
export class TestLibrary {
  readonly disk = new Disk();
  household!: Household;
  library!: Library;
  now = localMoment('2027-03-01', '12:00');
  /** Called before each statement and each change to a file. Throwing from it fails that step. */
  beforeStep?: (step: string) => void;
  private run = { isKilled: false, connections: new Map<string, TestConnection>() };

  constructor(private readonly grade: Grader = gradeScript) {}

  static open = (grade?: Grader) => new TestLibrary(grade).restart();

  /** The current profile's connection. */
  get sqlite(): TestConnection {
    return [...this.run.connections].findLast(([name]) => name !== 'hifz.db')![1];
  }

  get databases(): string[] {
    return readdirSync(this.disk.folder).filter((name) => /\.db(-journal)?$/.test(name));
  }

  /** An open transaction is lost, and nothing more is run or written. */
  kill(): void {
    this.run.isKilled = true;
    for (const connection of this.run.connections.values()) connection.kill();
  }

  /** Kills the app and starts it again. */
  async restart(): Promise<this> {
    this.kill();
    this.beforeStep = undefined;
    const run = (this.run = { isKilled: false, connections: new Map() });
    const step = (name: string) => {
      if (!run.isKilled) this.beforeStep?.(name);
      if (run.isKilled) throw new Error('The app has been killed.');
    };
    this.disk.beforeChange = step;
    this.household = await Household.open({
      files: this.disk,
      grade: this.grade,
      now: () => this.now,
      newId: randomUUID,
      sha256: async (bytes) => sha256(bytes),
      openDatabase: async (name) => {
        step(`open ${name}`);
        const connection = openSqlite(this.disk.path(name));
        run.connections.set(name, connection);
        return {
          query: async (sql, parameters) => (step(sql), connection.query(sql, parameters)),
          close: () => (run.connections.delete(name), connection.close()),
        };
      },
      deleteDatabase: async (name) => {
        step(`delete ${name}`);
        rmSync(this.disk.path(name), { force: true });
      },
    });
    this.library = this.household.library;
    return this;
  }

  async backUp(withRecordings = true): Promise<Buffer> {
    await this.household.backUp('outbox/backup.tar', { withRecordings });
    return readFileSync(this.disk.path('outbox/backup.tar'));
  }

  async restore(bytes: Uint8Array, mode: RestoreMode = 'add', identities?: Identities): Promise<void> {
    await this.household.restore(await this.household.readBackup(asFile(bytes)), mode, { identities });
  }

  on(day: string, time = '12:00'): this {
    this.now = localMoment(day, time);
    return this;
  }

  /** Records a take, and gives the function that saves it. */
  async record(
    typed: string,
    { assisted, interrupted, ...script }: Script & { assisted?: number[]; interrupted?: boolean } = {},
  ) {
    const passage = parsePassage(typed);
    const { id } = await this.library.takes.begin(passage);
    await this.disk.append(audioFileOf(id), new Uint8Array(1000));
    if (assisted)
      await this.library.takes.setHelp(id, {
        assistedAyahs: passageAyahs(passage).filter(({ ayah }) => assisted.includes(ayah)),
        prompts: [],
      });
    const save = () =>
      this.library.takes.save(id, {
        evidence: { passage, ...script } as never,
        durationMs: 5000,
        choices: {},
        interrupted,
      });
    return { id, save };
  }

  async recite(...take: Parameters<TestLibrary['record']>): Promise<string> {
    const { id, save } = await this.record(...take);
    await save();
    return id;
  }
}
