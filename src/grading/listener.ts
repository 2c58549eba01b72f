import type { Passage } from '../quran';
import type { Frame } from '../recognition';
import { BLANK, earFor, Moments, type Ear } from './acoustics';
import { Caution, type Judged } from './caution';
import { stands, type Evidence } from './evidence';
import { Examiner } from './examiner';
import { Expectations } from './expectations';
import { Follower } from './follower';
import { Passes } from './passes';
import { scriptFor, type Script } from './script';
import { QuietClock } from './timing';
import { Transcript } from './transcript';
import type { Mark, Mode, Progress } from './types';
import { mistakesIn } from './verdict';

export interface ListenerOptions {
  /** The number of the first frame that it is given, within the recording. */
  firstFrame?: number;
  /** The reciter may stop after any ayah. */
  openEnded?: boolean;
  /** In place of the passage's own, for benchmarks that plant a change in what is expected. */
  script?: Script;
  /** Told of each finding as it is settled. */
  onJudged?(judged: Judged): void;
}

/** Frames in, evidence out: follow, re-listen, weigh, keep the last pass. */
export class Listener {
  private readonly passage: Passage;
  private readonly frameMs: number;
  private readonly ear: Ear;
  private readonly expect: Expectations;
  private readonly moments = new Moments();
  private readonly quiet = new QuietClock();
  private readonly follower: Follower;
  private readonly examiner: Examiner;
  private readonly caution: Caution;
  private readonly passes: Passes;
  private readonly transcript: Transcript;
  /** Positions: all that `progress` has reported as heard, those judged since it was called, and those ever doubted. */
  private readonly reported = new Set<number>();
  private readonly judged: number[] = [];
  private readonly doubted = new Set<number>();
  private mistakes: Mark[] = [];

  constructor(
    passage: Passage,
    { vocabulary, frameMs }: { vocabulary: string; frameMs: number },
    { firstFrame = 0, openEnded = false, script = scriptFor(passage), onJudged }: ListenerOptions = {},
  ) {
    this.passage = passage;
    this.frameMs = frameMs;
    this.ear = earFor(vocabulary);
    this.expect = new Expectations(script, openEnded);
    this.passes = new Passes(script);
    this.transcript = new Transcript(script, this.passes, (frame) => (firstFrame + frame) * frameMs);
    this.caution = new Caution((judged) => {
      this.passes.add(judged);
      onJudged?.(judged);
      if (judged.kind === 'aside') return;
      if (judged.kind !== 'extra') this.judged.push(judged.position);
      if (judged.doubts.some(stands) && this.expect.isGraded(judged.position)) this.doubted.add(judged.position);
    });
    this.examiner = new Examiner(this.expect, this.moments, (findings) => this.caution.add(findings));
    this.follower = new Follower(this.expect, (step) => this.examiner.examine(step));
  }

  hear(frame: Frame): void {
    const moment = this.ear(frame);
    this.moments.push(moment);
    this.quiet.tick(moment.power, moment.likeliest !== BLANK);
    this.follower.hear(moment);
  }

  progress(mode: Mode): Progress {
    const { expect, transcript, passes, reported } = this;
    const { said, next } = this.follower.latest(this.quiet.paused);
    const judged = this.judged.splice(0);
    const heard = [...new Set([...judged, ...said])].filter((at) => expect.isGraded(at) && !reported.has(at));
    for (const position of heard) reported.add(position);
    if (judged.length > 0) {
      const doubted = [...this.doubted].filter((position) => passes.words.has(position));
      const mistakes = mistakesIn(
        doubted.map((position) => transcript.word(position)),
        transcript.extras(),
        mode,
      );
      if (JSON.stringify(mistakes) !== JSON.stringify(this.mistakes)) this.mistakes = mistakes;
    }
    return {
      heard: heard.map((position) => transcript.ref(position)),
      next: next < expect.script.end ? transcript.ref(Math.max(next, expect.script.start)) : null,
      mistakes: this.mistakes,
      quietMs: this.quiet.frames * this.frameMs,
    };
  }

  finish(): Evidence {
    const { passage, caution, transcript } = this;
    this.follower.finish();
    this.examiner.examine(undefined);
    caution.judgeWaiting();
    this.passes.finish();
    return {
      version: 1,
      passage,
      wordsHeard: caution.wordsHeard,
      clarity: caution.clarity,
      words: transcript.words(),
      extras: transcript.extras(),
      drifts: transcript.drifts(),
    };
  }
}
