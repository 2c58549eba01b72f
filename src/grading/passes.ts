import { formsOf } from '../quran';
import type { Judged } from './caution';
import { editDistance } from './modes';
import type { Script } from './script';

export interface Attempts {
  last: Judged;
  earlier: Judged[];
}

/** Keeps what stands of a take in which the reciter goes back: the last pass over each word. */
export class Passes {
  /** By position. */
  readonly words = new Map<number, Attempts>();
  extras: Judged[] = [];
  private readonly script: Script;
  private position: number;
  private furthest = 0;
  private skipped: Judged[] = [];
  /** Added words, until the next word shows whether they were a slip that was put right. */
  private added: Judged[] = [];

  constructor(script: Script) {
    this.script = script;
    this.position = script.start;
  }

  add(finding: Judged): void {
    if (finding.kind === 'skipped') this.skipped.push(finding);
    else if (finding.kind === 'extra') this.added.push(finding);
    else if (finding.kind !== 'aside') this.addWord(finding);
  }

  finish(): void {
    this.keepSkipped(Infinity);
    this.extras.push(...this.added);
  }

  private addWord(finding: Judged): void {
    const { position } = finding;
    const wentBack = position < this.position;
    // Repeating a word wipes what was added on either side of it the first time.
    this.extras = this.extras.filter((extra) => extra.position !== position + 1);
    const slips = wentBack || this.putsRight(finding) ? this.added : [];
    if (slips.length === 0) this.extras.push(...this.added);
    for (const slip of slips) this.record(slip);
    this.added = [];
    this.keepSkipped(position);
    this.record(finding);
    this.position = position + 1;
    this.furthest = Math.max(this.furthest, this.position);
  }

  /** A word, a stop, then the right word. Between ayahs a stop means nothing, so there the two must be alike. */
  private putsRight({ kind, position }: Judged): boolean {
    const slip = this.added.at(-1);
    if (kind !== 'text' || slip?.position !== position || this.added.length > 1) return false;
    const { entry, wordIndex } = this.script.words[position]!;
    const said = slip.doubts[0]!.letters;
    const alike = formsOf(entry).some(({ letters }) => editDistance(letters, said) <= letters.length / 3);
    return slip.pausedAfter && (alike || wordIndex > 1);
  }

  /** Going back and then returning to the furthest point skips nothing that was already said. */
  private keepSkipped(resumedAt: number): void {
    for (const finding of this.skipped) {
      if (resumedAt < this.furthest || !this.words.has(finding.position)) this.record(finding);
    }
    this.skipped = [];
  }

  private record(finding: Judged): void {
    const before = this.words.get(finding.position);
    const earlier = before ? [...before.earlier, before.last].filter(({ doubts }) => doubts.length > 0) : [];
    this.words.set(finding.position, { last: finding, earlier });
  }
}
