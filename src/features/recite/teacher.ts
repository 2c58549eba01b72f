import type { Turn } from '../../app/routes';
import type { Progress } from '../../grading';
import type { Mark } from '../../grading/types';
import { inPassage, wordAfter, wordKey, type WordRef } from '../../quran';
import type { Settings } from '../../storage';
import { LivePage } from './live-page';
import { isGiven, isInOpening } from './turns';

/** Well over a breath, which takes a learner up to three seconds. */
const STUCK_MS = 5000;
/** Time to go back and put the last words right. */
const FINISHED_MS = 2500;

export type TeacherSettings = Pick<Settings, 'revealAsIRecite' | 'vibrateOnMistake' | 'promptOnSilence' | 'stopAtEnd'>;

export interface TeacherActions {
  notePrompt(word: WordRef): void;
  vibrate(): void;
  stop(): void;
}

const nameOf = (mark: Mark) => `${wordKey(mark)} ${mark.type === 'extra'}`;

/** Follows one take as a teacher would: keeps the place, signals mistakes, prompts, and knows when it is over. */
export class Teacher {
  readonly page: LivePage;
  private next: WordRef | null;
  private reported: readonly Mark[] = [];
  private mistakes = new Set<string>();
  private quietMs = 0;
  private promptedInThisSilence = false;
  private stopped = false;

  constructor(
    private readonly turn: Turn,
    private readonly settings: TeacherSettings,
    private readonly actions: TeacherActions,
  ) {
    this.next = { ...turn.passage.start, wordIndex: 1 };
    this.page = new LivePage(this.next, settings.revealAsIRecite);
  }

  follow({ heard, next, mistakes, quietMs }: Progress): void {
    this.next = next;
    this.page.advance(heard, next);
    if (mistakes !== this.reported) this.mark(mistakes);
    if (quietMs < this.quietMs) this.promptedInThisSilence = false;
    this.quietMs = quietMs;

    if (!next && this.settings.stopAtEnd && quietMs >= FINISHED_MS && !this.stopped) {
      this.stopped = true;
      this.actions.stop();
    }
    if (this.settings.promptOnSilence && quietMs >= STUCK_MS && !this.promptedInThisSilence) this.prompt();
  }

  /** Shows the next word that is not showing yet, so a second prompt gives a second word. */
  prompt(): WordRef | null {
    let word = this.next;
    while (word && (isGiven(this.turn, word) || this.page.isPrompted(word))) word = wordAfter(word);
    if (!word || !inPassage(this.turn.passage, word)) return null;
    this.promptedInThisSilence = true;
    this.page.prompt(word);
    this.actions.notePrompt(word);
    return word;
  }

  private mark(reported: readonly Mark[]): void {
    const standing = reported.filter((mark) => mark.type !== 'missed' || !isInOpening(this.turn, mark));
    const before = this.mistakes;
    this.reported = reported;
    this.mistakes = new Set(standing.map(nameOf));
    this.page.mark(standing);
    if (this.settings.vibrateOnMistake && standing.some((mark) => !before.has(nameOf(mark)))) this.actions.vibrate();
  }
}
