import { fit, freelyHeard, type Moments } from './acoustics';
import { endingChance } from './endings';
import type { Expectations } from './expectations';
import type { Step } from './follower';
import { editDistance } from './modes';
import {
  gainOverText,
  rivalOf,
  rivalNonWord,
  rivalWithOtherPronoun,
  rivalWithSimilarLetter,
  soundsOfEntry,
  soundsOfStep,
  Stretch,
  type Rival,
} from './relisten';
import { extentOf, type Extent } from './timing';

/** A step, or a word that was passed over, after re-listening. */
export interface Finding extends Extent {
  kind: Step['kind'] | 'skipped';
  position: number;
  rivals: Rival[];
  /** How well the audio fits what was found, from 0 to 1. */
  confidence: number;
  /** The probability that its last vowel was right, if that was judged. */
  ending?: number;
}

/** Longer runs of departures are plain to hear, and are not weighed as one. */
const LONGEST_DOUBTFUL_RUN = 4;
/** How far beyond the first or last word a swallowed word is listened for. */
const EDGE_FRAMES = 75;

/** Re-listens to each step between its neighbours, and to each run of departures as a whole. */
export class Examiner {
  private readonly expect: Expectations;
  private readonly moments: Moments;
  private readonly onFindings: (findings: Finding[]) => void;
  private previous: Step | undefined;
  private current: Step | undefined;
  private extent: Extent | undefined;
  private position: number;
  /** Held back while their run is open, since closing it can clear them. */
  private readonly found: Finding[] = [];
  /** The departures since the last step that was as expected. */
  private run: { after: Step | undefined; from: number; steps: Step[]; rivals: Rival[] };

  constructor(expect: Expectations, moments: Moments, onFindings: (findings: Finding[]) => void) {
    this.expect = expect;
    this.moments = moments;
    this.onFindings = onFindings;
    this.position = expect.script.start;
    this.run = { after: undefined, from: this.position, steps: [], rivals: [] };
  }

  /** Takes the steps in order, then undefined at the end. */
  examine(next: Step | undefined): void {
    const { previous, current } = this;
    if (current) this.examineStep(current, previous, next);
    const reached = next?.position ?? Math.max(this.position, this.expect.script.end);
    this.examineSkip(current, next, reached);
    [this.previous, this.current] = [current, next];
    this.position = next?.kind === 'text' || next?.kind === 'other' ? reached + 1 : reached;
    if (next?.kind === 'other' || next?.kind === 'extra') this.run.steps.push(next);
    else {
      this.closeRun(next, reached);
      this.run = { after: next, from: this.position, steps: [], rivals: [] };
    }
    const inDoubt = this.run.steps.length <= LONGEST_DOUBTFUL_RUN;
    if (this.run.steps.length === 0 || !inDoubt) this.onFindings(this.found.splice(0));
    if (current && (this.run.after || !inDoubt)) {
      this.moments.forgetBefore(Math.min(current.firstFrame, inDoubt ? this.run.after!.firstFrame : Infinity));
    }
  }

  private stretch(before: Step | undefined, after: Step | undefined, within: Step[], scores?: 'exact'): Stretch {
    const start = before?.firstFrame ?? (within[0] ?? after)!.firstFrame - EDGE_FRAMES;
    const end = after?.lastFrame ?? (within.at(-1) ?? before)!.lastFrame + EDGE_FRAMES;
    return new Stretch(this.moments.slice(start, end + 1), before, after, scores);
  }

  private textBetween(from: number, to: number): string[][] {
    return this.expect.script.words.slice(from, to).map(({ entry }) => soundsOfEntry(entry));
  }

  private examineStep(step: Step, before: Step | undefined, after: Step | undefined): void {
    const { expect, moments } = this;
    const { kind, position, said, firstFrame, lastFrame } = step;
    const sounded = moments.slice(firstFrame, lastFrame + 1);
    const rivals: Rival[] = [];
    const exact = () => this.stretch(before, after, [step], 'exact');
    if ((kind === 'text' || kind === 'other') && expect.isGraded(position)) {
      const pronoun = rivalWithOtherPronoun(expect.script.words[position]!.entry, exact);
      if (pronoun && (kind === 'text' || editDistance(pronoun.letters, said.letters) <= 1)) rivals.push(pronoun);
    }
    if (kind === 'text' && expect.isGraded(position)) {
      const heard = freelyHeard(sounded);
      const nonWord = rivalNonWord(step, heard, () => this.stretch(before, after, [step]));
      const similar = rivalWithSimilarLetter(step, heard, exact);
      rivals.push(...[nonWord, similar].flatMap((rival) => rival ?? []));
    } else if (kind === 'other' || kind === 'extra') {
      const replaces = kind === 'other';
      const stretch = this.stretch(before, after, [step]);
      const text = this.textBetween(position, position + Number(replaces));
      const startsBreath = this.extent?.pausedAfter || expect.startsAyah(position);
      const gain = gainOverText(stretch, said, text, !!startsBreath);
      rivals.push(
        rivalOf(said, { gain, cost: replaces ? expect.wrong(position, said) : expect.extra(position, said.entry!) }),
      );
      this.run.rivals.push(rivals.at(-1)!);
    }
    const confidence = Math.exp(
      fit(
        sounded.map(({ meant }) => meant),
        [[said.sounds]],
      ) / said.sounds.length,
    );
    this.extent = extentOf(step, this.extent, after, moments);
    const joined = kind === 'text' && after?.position === position + 1 && !this.extent.pausedAfter;
    const ending = joined ? endingChance(step, moments) : undefined;
    this.found.push({ kind, position, rivals, confidence, ending, ...this.extent });
  }

  private examineSkip(before: Step | undefined, after: Step | undefined, to: number): void {
    const from = this.position;
    if (to <= from) return;
    let gain = Infinity;
    if (to - from <= LONGEST_DOUBTFUL_RUN && (before || after)) {
      const stretch = this.stretch(before, after, []);
      gain = stretch.fit([]) - stretch.fit(this.textBetween(from, to));
    }
    const rival = { letters: '', spelling: '', weighings: [{ gain, cost: this.expect.skip(from, to) }] };
    this.run.rivals.push(rival);
    const start = before?.lastFrame ?? Math.max(0, (after?.firstFrame ?? 0) - EDGE_FRAMES);
    const end = Math.max(start + 1, Math.min(after?.firstFrame ?? this.moments.length, start + EDGE_FRAMES));
    for (let position = from; position < to; position++) {
      this.found.push({ kind: 'skipped', position, rivals: [rival], confidence: 0, start, end, pausedAfter: false });
    }
  }

  /** One badly heard word can pass for two others, each of which looks sure while the other is taken as given. */
  private closeRun(before: Step | undefined, to: number): void {
    const { after, from, steps, rivals } = this.run;
    if (rivals.length < 2 || steps.length > LONGEST_DOUBTFUL_RUN || to < from || to - from > LONGEST_DOUBTFUL_RUN)
      return;
    const stretch = this.stretch(after, before, steps);
    const gain = stretch.fit(steps.map(soundsOfStep)) - stretch.fit(this.textBetween(from, to));
    const cost = rivals.reduce((sum, { weighings }) => sum + weighings[0]!.cost, 0);
    for (const rival of rivals) rival.weighings.push({ gain, cost });
  }
}
