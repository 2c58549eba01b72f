import type { Models } from '../media';
import { Emitter } from '../platform/emitter';
import { Failure, failureCode, type FailureCode } from '../platform/failure';
import { localDay } from '../platform/local-time';
import type { PickedFile, Platform } from '../platform/types';
import { AudioFileWriter, samplesToMs } from '../recording/audio-file';
import type { Engine } from '../recording/engine-take';
import { saveHeard } from '../recording/saving';
import { dayOfNote, decodeNote, MAX_NOTE_BYTES, storedNote, type NoteAudio } from '../recording/voice-note';
import type { Step } from '../sitting';
import { audioFileOf, needsChecking, originalOf, tidyName } from '../storage';
import type { Household, Note, NoteProblem, NoteTake } from '../storage';

interface CheckerTools extends Pick<Platform, 'files' | 'device' | 'decodeAudio'> {
  household: Household;
  engine: Engine;
  models: Pick<Models, 'subscribe'>;
  now(): number;
  /** No note is checked while someone is reciting, which leaves them the processor. */
  isReciting(): boolean;
}

export interface CheckerState {
  /** The note that is being listened to. */
  noteId: string | null;
  percent: number;
  /** Why no note can be checked just now, such as a missing model or a full disk. */
  failure: FailureCode | null;
}

const IDLE: CheckerState = { noteId: null, percent: 0, failure: null };
/** A note during which the app died this often may be the cause, so the others go ahead of it. */
const MAX_TRIES = 3;
const PERCENT_STEP = 5;
const RECITING_POLL_MS = 500;

async function contentOf(file: PickedFile): Promise<Uint8Array | NoteProblem> {
  if (file.size > MAX_NOTE_BYTES) return 'too-large';
  const bytes = await file.read(0, file.size).catch(() => null);
  if (!bytes) return 'unreadable';
  return bytes.length === 0 ? 'empty' : bytes;
}

/** Takes files into the inbox, and grades its notes one after another, with the engine that follows a microphone. */
export class NoteChecker {
  private readonly changes = new Emitter();
  private running: Promise<void> | null = null;

  readonly subscribe = this.changes.subscribe;
  state = IDLE;

  constructor(private readonly tools: CheckerTools) {
    this.notes.subscribe(() => !this.state.failure && this.nextNote() && this.start());
    tools.models.subscribe((_, { state }) => state === 'ready' && this.nextNote() && this.start());
    // If this fails, it is done again before the next check.
    tools.household.subscribe(() => void this.notes.refresh().catch(() => undefined));
    this.start();
  }

  /** Resolves once the inbox has them all. A file that cannot be used gets a line that says why. */
  async add(files: readonly PickedFile[]): Promise<void> {
    for (const file of files) {
      const about = { fileName: tidyName(file.name), day: dayOfNote(file.name, localDay(this.tools.now())) };
      await this.notes.add(about, await contentOf(file));
      file.release();
    }
  }

  /** Also tries again after a failure. */
  start(): void {
    this.running ??= this.checkAll()
      .then(() => null, failureCode)
      .then((failure) => {
        this.running = null;
        this.show({ ...IDLE, failure });
        if (!failure && this.nextNote()) this.start();
      });
  }

  async idle(): Promise<void> {
    while (this.running) await this.running;
  }

  private get notes() {
    return this.tools.household.notes;
  }

  /** A note whose passage has just been named goes first, since the user is waiting for it. */
  private nextNote(): Note | undefined {
    return this.notes.listed.find(({ named }) => named) ?? this.notes.listed.find(needsChecking);
  }

  private async checkAll(): Promise<void> {
    await this.notes.tidyUp({ afterCheck: false });
    if (!this.nextNote()) return;
    const letSleep = this.tools.device.keepAwake();
    try {
      for (let note; (note = this.nextNote());) {
        await this.tools.engine.prepare();
        this.show({ ...IDLE, noteId: note.id });
        await this.check(note).finally(() => this.notes.tidyUp({ afterCheck: true }));
      }
    } finally {
      letSleep();
    }
  }

  /** Rejects only with a failure that the next note would meet as well. */
  private async check(note: Note): Promise<void> {
    if (note.tries >= MAX_TRIES) return this.notes.failCheck(note.id, 'unknown');
    try {
      const take = await this.notes.beginCheck(note.id, this.tools.household.library.settings);
      if (!take) return;
      const audio = await this.audioOf(note);
      await (typeof audio === 'string' ? this.notes.failCheck(note.id, audio) : this.listen(note, take, audio));
    } catch (error) {
      const isOwnFault = ['unknown', 'audio-missing'].includes(failureCode(error));
      await this.notes.failCheck(note.id, isOwnFault ? 'unknown' : null);
      if (!isOwnFault) throw error;
    }
  }

  private async audioOf(note: Note): Promise<NoteAudio | NoteProblem> {
    const { files, decodeAudio } = this.tools;
    if (note.sittingId) return storedNote(files, await this.notes.parts(note.id));
    if (note.takeId) return storedNote(files, [{ id: note.takeId, durationMs: note.durationMs }]);
    const file = originalOf(note);
    return decodeNote(await files.read(file, 0, (await files.size(file)) ?? 0), decodeAudio);
  }

  private async listen({ id, named }: Note, take: NoteTake, audio: NoteAudio): Promise<void> {
    const { engine, files, isReciting } = this.tools;
    const engineTake = await engine.follow(named);
    let writeFailure: Failure | undefined;
    const writer = new AudioFileWriter(files, audioFileOf(take.takeId), (failure) => (writeFailure = failure));
    let samples = 0;
    try {
      for (const read of audio.blocks) {
        while (isReciting()) await new Promise((resolve) => setTimeout(resolve, RECITING_POLL_MS));
        if (!this.notes.listed.some((note) => note.id === id)) return;
        if (writeFailure) break;
        const block = await read();
        writer.write(block);
        samples += block.length;
        await engineTake.hear(block);
        const percent = Math.floor((100 * samples) / audio.samples);
        if (percent >= this.state.percent + PERCENT_STEP) this.show({ ...this.state, percent });
      }
    } finally {
      await writer.close();
    }
    if (writeFailure) throw writeFailure;

    const step: Step = named ? { kind: 'test', passage: named, span: named } : { kind: 'open' };
    const heard = { id: take.takeId, step, samples, evidence: await engineTake.finish(), hasSpeech: true };
    const help = { assistedAyahs: [], prompts: [] };
    await this.notes.endCheck(id, { ...take, durationMs: samplesToMs(samples) }, async (library) => {
      const saved = await saveHeard({ library, files }, { ...heard, help, end: 'finished', keepIfUnclear: true });
      return saved.outcome.recitationIds.length > 0;
    });
  }

  private show(state: CheckerState): void {
    this.state = state;
    this.changes.emit();
  }
}
