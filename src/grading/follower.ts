import { BLANK, LONGEST_HOLD_FRAMES, type Moment } from './acoustics';
import { ASIDES } from './asides';
import { COSTS } from './costs';
import type { Expectations } from './expectations';
import { lexicon, type SoundTree, type Utterance } from './sound-tree';

/** One word or phrase of a take. */
export interface Step {
  /** `text` and `other` are said for the word at `position`. An `extra` and an `aside` come just before it. */
  kind: 'text' | 'other' | 'extra' | 'aside';
  position: number;
  said: Utterance;
  /** Those of its first and last sounds. */
  firstFrame: number;
  lastFrame: number;
}

interface History extends Step {
  previous: History | undefined;
}

/** What a path is in the middle of: nothing, a word of the script, a slip of it, any word of the Quran, or an aside. */
type Lane = 'gap' | 'text' | 'slip' | 'lexicon' | 'aside';

interface Path {
  score: number;
  lane: Lane;
  position: number;
  node: SoundTree;
  /** Whether this frame is its node's sound, and not the blank after it. */
  sounding: boolean;
  firstFrame: number;
  history: History | undefined;
}

const BEAM = 30;
/** Only paths this near the best one between two words try anything but the next word. */
const DEPARTURE_BEAM = 10;
const MOST_PATHS: Record<Lane, number> = { gap: 16, text: 70, slip: 20, lexicon: 90, aside: 12 };
const SURELY = Math.log(0.995);
const BLANKS_SEARCHED = 2;
/** Only the next word of the text is followed through sounds less likely than this. */
const PLAUSIBLE = -4.6;
/** Paid on entering the lexicon, and returned when the word's own cost is known. */
const LEXICON_DEPOSIT = 6;
/** Departures come a little cheaper here, since re-listening has the last word. */
const LENIENCY = 0.85;
const WORDS_BACK = 6;
const WORDS_AHEAD = 3;
const BREATH_FRAMES = 9;
/** What is older than this no longer changes. */
const SETTLE_FRAMES = 150;
/** Nor does what is older than this, once no path near the best one disputes it. */
const SOONEST_SETTLE_FRAMES = 40;
const DISPUTE_BEAM = 20;

/** A beam search for what the reciter is saying: the text, with jumps, asides and any other word of the Quran. */
export class Follower {
  private readonly expect: Expectations;
  private readonly onStep: (step: Step) => void;
  private readonly anyWord = lexicon();
  private paths: Path[];
  private next: Path[] = [];
  private readonly nextAt = new Map<SoundTree, Path[]>();
  private sureBlanks = 0;
  private blanks = 0;
  private cutoff = 0;
  private bestGap = 0;
  private frame = 0;
  private settled: History | undefined;

  constructor(expect: Expectations, onStep: (step: Step) => void) {
    this.expect = expect;
    this.onStep = onStep;
    const position = expect.script.start;
    this.paths = [
      { score: 0, lane: 'gap', position, node: ASIDES, sounding: false, firstFrame: 0, history: undefined },
    ];
  }

  hear({ meant, exact, likeliest }: Moment): void {
    // Every path passes a run of blanks alike. The first few frames are kept for sounds that the model dropped.
    this.sureBlanks = exact[BLANK]! > SURELY ? this.sureBlanks + 1 : 0;
    if (this.sureBlanks <= BLANKS_SEARCHED) this.advance(meant);
    this.blanks = likeliest === BLANK ? this.blanks + 1 : 0;
    if (this.blanks === LONGEST_HOLD_FRAMES) this.dropUnfinishedWords();
    if (++this.frame % 10 === 0) this.settle();
  }

  /** The best guess so far: the positions of the words that are not yet settled, and of the one that should come next. */
  latest(paused: boolean): { said: number[]; next: number } {
    // In a pause, a path that is still inside a word will never finish it.
    const between = paused ? this.paths.find((path) => path.lane === 'gap') : undefined;
    const { lane, node, position, history } = between ?? this.paths[0]!;
    const complete = lane === 'text' && node.complete.length > 0;
    const said = complete ? [position] : [];
    for (let step = history; step && step !== this.settled; step = step.previous) {
      if (step.kind === 'text' || step.kind === 'other') said.unshift(step.position);
    }
    return { said, next: position + Number(complete) };
  }

  finish(): void {
    const { expect } = this;
    // A word that Stop cut short is dropped, as a false start would be.
    const final = (path: Path) => path.score - LENIENCY * expect.stop(path.position) - (path.lane === 'gap' ? 0 : BEAM);
    this.emitUpTo(this.paths.reduce((best, path) => (final(path) > final(best) ? path : best)).history);
  }

  private advance(scores: Float32Array): void {
    this.next = [];
    this.nextAt.clear();
    this.cutoff = -Infinity;
    this.bestGap = this.paths.find(({ lane }) => lane === 'gap')?.score ?? -Infinity;
    for (const path of this.paths) {
      this.extend(path, path.node, false, path.score + scores[BLANK]!);
      if (path.sounding) this.extend(path, path.node, true, path.score + scores[path.node.symbol]!);
      if (path.lane === 'gap') this.beginWords(path, scores);
      else
        this.branch(path, path.node, scores, path.lane === 'lexicon' || path.lane === 'slip' ? PLAUSIBLE : -Infinity);
    }
    for (const path of this.next) if (path.sounding && path.score > this.cutoff) this.endWords(path);
    // Each lane has its own room: the lexicon would crowd out the text, which has to survive a badly heard stretch.
    const room = { ...MOST_PATHS };
    this.paths = this.next
      .filter(({ score }) => score > this.cutoff)
      .sort((a, b) => b.score - a.score)
      .filter(({ lane }) => room[lane]-- > 0);
  }

  private extend(from: Path, node: SoundTree, sounding: boolean, score: number): void {
    if (score <= this.cutoff) return;
    const { lane, position, firstFrame, history } = from;
    let here = this.nextAt.get(node);
    if (!here) this.nextAt.set(node, (here = []));
    for (const rival of here) {
      if (rival.position !== position || rival.sounding !== sounding) continue;
      if (score > rival.score) {
        rival.score = score;
        rival.firstFrame = firstFrame;
        rival.history = history;
      }
      return;
    }
    const path = { score, lane, position, node, sounding, firstFrame, history };
    here.push(path);
    this.next.push(path);
    if (score - BEAM > this.cutoff) this.cutoff = score - BEAM;
  }

  private branch(path: Path, node: SoundTree, scores: Float32Array, least: number): void {
    for (const branch of node.branches) {
      const heard = scores[branch.symbol]!;
      if (heard > least) this.extend(path, branch, true, path.score + heard);
    }
  }

  private afterBreath({ history }: Path, frame: number): boolean {
    return !history || history.kind === 'aside' || frame - history.lastFrame > BREATH_FRAMES;
  }

  private beginWords(gap: Path, scores: Float32Array): void {
    const { expect, frame } = this;
    const { position, history } = gap;
    const begin = (lane: Lane, at: number, node: SoundTree, cost: number, least: number) => {
      const score = gap.score - cost;
      if (score <= this.cutoff) return;
      this.branch(
        { score, lane, position: at, node, sounding: false, firstFrame: frame, history },
        node,
        scores,
        least,
      );
    };
    const inContention = gap.score > this.bestGap - DEPARTURE_BEAM;
    if (inContention) {
      begin('lexicon', position, this.anyWord, LEXICON_DEPOSIT, PLAUSIBLE);
      begin('aside', position, ASIDES, expect.aside(position), -Infinity);
      if (expect.isGraded(position))
        begin('slip', position, expect.slips(position).tree, LENIENCY * COSTS.slip, PLAUSIBLE);
    }
    const [back, ahead] = inContention ? [WORDS_BACK, WORDS_AHEAD] : [0, 0];
    for (let to = position - back; to <= position + ahead; to++) {
      const tree = expect.tree(to);
      const least = to === position ? -Infinity : PLAUSIBLE;
      if (!tree?.branches.some(({ symbol }) => scores[symbol]! > least && gap.score + scores[symbol]! > this.cutoff))
        continue;
      begin('text', to, tree, LENIENCY * expect.move(position, to, this.afterBreath(gap, frame)), least);
    }
    // The commonest long skip. Through the lexicon it would be found only if every sound of its first word were clear.
    const nextAyah = inContention && expect.startsAyah(position) && expect.ayahAfter(position);
    if (nextAyah && expect.isGraded(nextAyah))
      begin('text', nextAyah, expect.tree(nextAyah)!, LENIENCY * expect.skip(position, nextAyah), -Infinity);
  }

  private endWords(path: Path): void {
    const { expect } = this;
    const { lane, position, node, firstFrame, history: previous } = path;
    const reach = (at: number, history: History | undefined, score: number) =>
      this.extend({ ...path, lane: 'gap', position: at, history }, ASIDES, false, score);
    const end = (kind: Step['kind'], at: number, said: Utterance, cost: number) => {
      const score = path.score - LENIENCY * cost + (lane === 'lexicon' ? LEXICON_DEPOSIT : 0);
      if (score <= this.cutoff) return;
      const history = { kind, position: at, said, firstFrame, lastFrame: this.frame, previous };
      reach(kind === 'text' || kind === 'other' ? at + 1 : at, history, score);
    };
    if (lane === 'text' && node.depth > 1) reach(position, previous, path.score - COSTS.falseStart);
    if (lane === 'lexicon' && path.score < this.cutoff + LEXICON_DEPOSIT) return;
    for (const said of node.complete) {
      if (lane !== 'lexicon') end(lane === 'slip' ? 'other' : (lane as 'text' | 'aside'), position, said, 0);
      if (lane !== 'lexicon' || said.entry === undefined) continue;
      for (const to of expect.positionsOf(said.entry)) {
        const near = to >= position - WORDS_BACK && to <= position + WORDS_AHEAD;
        if (!near) end('text', to, said, expect.move(position, to, this.afterBreath(path, firstFrame)));
      }
      end('extra', position, said, expect.extra(position, said.entry));
      for (let at = position; at <= position + 1; at++) {
        if (expect.isGraded(at)) end('other', at, said, expect.skip(position, at) + expect.wrong(at, said));
      }
    }
  }

  /** An unfinished word has not yet paid its cost, so through a long silence it would beat the word that was said. */
  private dropUnfinishedWords(): void {
    const between = this.paths.filter(({ lane }) => lane === 'gap');
    if (between.length > 0) this.paths = between;
  }

  /** Commits to the best path's older steps, and drops the paths that disagree. */
  private settle(): void {
    const olderPart = ({ history }: Path, age: number) => {
      while (history && history !== this.settled && history.lastFrame > this.frame - age) history = history.previous;
      return history;
    };
    const best = this.paths[0]!;
    const recent = olderPart(best, SOONEST_SETTLE_FRAMES);
    const undisputed = this.paths.every(
      (path) => path.score < best.score - DISPUTE_BEAM || olderPart(path, SOONEST_SETTLE_FRAMES) === recent,
    );
    const age = undisputed ? SOONEST_SETTLE_FRAMES : SETTLE_FRAMES;
    const agreed = olderPart(best, age);
    this.paths = this.paths.filter((path) => olderPart(path, age) === agreed);
    this.emitUpTo(agreed);
  }

  private emitUpTo(last: History | undefined): void {
    const steps: History[] = [];
    for (let step = last; step && step !== this.settled; step = step.previous) steps.push(step);
    for (const step of steps.reverse()) {
      step.previous = undefined;
      this.onStep(step);
    }
    this.settled = last;
  }
}
