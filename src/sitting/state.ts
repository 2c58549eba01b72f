import type { Mark, Progress } from '../grading/types';
import type { AyahRef, Passage, WordKey, WordRef } from '../quran';
import type { MilestoneCode } from '../revision';
import type { Step, TestStep } from './steps';
import type { WordSpan } from './word-spans';

export interface SittingOptions {
  revealAsIRecite: boolean;
  vibrateOnMistake: boolean;
  soundOnMistake: boolean;
  promptOnSilence: boolean;
  spokenHelp: boolean;
  stopAtEnd: boolean;
  lessonListens: number;
  lessonRepeats: number;
}

export type PauseReason = 'asked' | 'interrupted' | 'low-storage' | 'silence' | 'limit';

/** `problem` is the code of a failure, or `unclear`. */
export type Phase =
  | { name: 'ready'; problem?: string }
  /** The count is null until the microphone is permitted. Cancelling goes back to `from`. */
  | { name: 'countdown'; count: number | null; from: Extract<Phase, { name: 'ready' | 'paused' }> }
  | { name: 'running' }
  /** The microphone has closed, and what it gave is being checked. */
  | { name: 'stopping'; reason: PauseReason | 'stop' }
  | { name: 'paused'; reason: PauseReason; problem?: string }
  | { name: 'unsaved'; reason: PauseReason | 'stop'; problem: string }
  | { name: 'ended' };

/** `join`: the reciter has gone on past the part. `full`: it is as long as a recitation may be. */
export type TakeEnd = 'join' | 'full' | 'finished' | 'skipped' | 'paused' | 'stopped';

/** The audio of one step. Its times are in milliseconds from its own start. */
export interface TakeState {
  id: number;
  /** Once set, it is being checked. */
  end: TakeEnd | null;
  /** How far the engine has listened. */
  atMs: number;
  quietMs: number;
  /** Null once the reciter is past the step's last word, and until an open step's place is found. */
  next: WordRef | null;
  /** How long the voice has gone on since the step's last word. */
  overrunMs: number;
  assistedAyahs: AyahRef[];
  prompts: WordRef[];
  /** When help was last given, and how many prompts there have been since the reciter last spoke. */
  helpedAtMs: number;
  promptsInSilence: number;
  /** A mistake that the tone was sounded for, and that has not been put right. */
  signalled: { word: WordRef; atMs: number } | null;
}

export type LiveMistake = WordRef & Pick<Mark, 'type' | 'heard'>;

/** What the mushaf shows. */
export interface PageState {
  span: Passage;
  /** The word to keep in view. */
  focus: WordRef;
  /** Every word of the span before this one was passed in an earlier part. */
  passedBefore: WordKey;
  heard: ReadonlySet<WordKey>;
  prompted: ReadonlySet<WordKey>;
  mistakes: readonly LiveMistake[];
  /** From the span's earlier parts. */
  earlierMistakes: readonly LiveMistake[];
}

export type Tone = 'turn' | 'right' | 'slip' | 'prompt' | 'next' | 'whole' | 'paused' | 'done';

/** Words are within one ayah. Where there is no audio for them, the `prompt` tone sounds instead. */
export type Sound = Tone | WordSpan;

/** What is stored of a sitting, so that it can go on another day. */
export interface SittingRecord {
  /** Those still to do. The first is the current one. */
  steps: Step[];
  /** It has several steps, so it moves on, prompts and ends by itself. */
  handsFree: boolean;
  elapsedMs: number;
  /** The part that a pause cut short, and the recitation that holds what was said of it. */
  shortened: { step: TestStep; recitationId: string } | null;
}

export interface Sitting extends SittingRecord {
  options: SittingOptions;
  phase: Phase;
  take: TakeState | null;
  /** While the app is sounding, the microphone is not listened to. Its times are on the clock of `elapsedMs`. */
  sound: { id: number; first: Sound | undefined; startMs: number; deadlineMs: number } | null;
  page: PageState | null;
  /** The value of `elapsedMs` when the microphone last opened. */
  openedAtMs: number;
  /** The microphone's latest levels, from 0 to 1. */
  levels: readonly number[];
  /** How much of a recording from before a crash has been checked, from 0 to 1. */
  checkedFraction: number | null;
  peeking: boolean;
  /** The places that fit what an open step has heard. */
  candidates: AyahRef[];
  /** A lesson's tries in a row in which nothing was said. */
  silentTries: number;
  /** The screen has been left, so nothing may start again. */
  left: boolean;
  recitationIds: string[];
  newMilestones: MilestoneCode[];
  /** Takes with speech in them whose place was not found. */
  unplacedIds: string[];
  /** The last id given to a take or a sound. An event that carries an older id is ignored. */
  lastId: number;
}

/** What came of a take. */
export interface Outcome {
  /** Some of the step was recited. */
  heard: boolean;
  /** The first ayah that was not recited to its end. Null if the passage was finished. */
  resumeAt: AyahRef | null;
  /** The first mistake. */
  slip: WordRef | null;
  recitationIds: string[];
  newMilestones: MilestoneCode[];
  unplacedId?: string;
}

type UserEvent =
  | { type: 'start' | 'cancel' | 'stop' | 'retry' | 'discard' | 'leave' | 'prompt' | 'peek' | 'skip' }
  | { type: 'pause'; reason: PauseReason }
  | { type: 'choose'; ayah: AyahRef };

export type SittingEvent =
  | UserEvent
  | { type: 'options'; options: SittingOptions }
  | { type: 'tick' | 'opened' }
  /** The microphone or the model could not be had. */
  | { type: 'refused'; problem: string }
  /** Each buffer from the microphone. This is the sitting's only clock, since timers stop with the screen off. */
  | { type: 'audio'; ms: number; level: number }
  | { type: 'played'; sound: number }
  | TakeEvent;

export type TakeEvent = TakeReport & { take: number };

export type TakeReport =
  /** `behindMs` is how much audio has been recorded that the engine has yet to hear. */
  | { type: 'progress'; atMs: number; behindMs: number; progress: Progress }
  /** From an open step, which reports no progress while it has no place. */
  | { type: 'listened'; atMs: number; quietMs: number }
  | { type: 'placed'; passage: Passage }
  | { type: 'candidates'; ayahs: AyahRef[] }
  /** The microphone has closed, and the engine has heard all that it gave. */
  | { type: 'drained' }
  | { type: 'checking'; fraction: number }
  | { type: 'checked'; outcome: Outcome }
  | { type: 'failed'; problem: string };

export type Effect =
  /** Asks for the microphone, then sends four ticks a second apart. */
  | { type: 'countDown' }
  | { type: 'openMicrophone' | 'closeMicrophone' | 'silence' | 'vibrate' }
  /** `joined`: its audio begins where the last take's last word ended. Otherwise it begins now. */
  | { type: 'beginTake'; take: number; step: Step; joined: boolean }
  /** Answered by `checked` or `failed`. */
  | { type: 'checkTake'; take: number; end: TakeEnd }
  | { type: 'noteHelp'; assistedAyahs: AyahRef[]; prompts: WordRef[] }
  /** Null withdraws the question. */
  | { type: 'choose'; ayah: AyahRef | null }
  /** Answered by `played`. Audio that is not on the device yet is waited for, up to `waitMs`. */
  | { type: 'play'; sound: number; sounds: Sound[]; waitMs: number }
  /** The tone for a mistake, which sounds over the reciter's voice while that is still listened to. */
  | { type: 'signal' }
  /** With the microphone closed. */
  | { type: 'chime'; tone: Tone }
  | { type: 'announce'; word: WordRef }
  | { type: 'deleteRecitation'; id: string };

/** The state while a transition builds it. Assign to its fields, but never mutate the objects that they hold. */
export interface Draft extends Sitting {
  effects: Effect[];
}
