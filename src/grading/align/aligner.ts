import { concordance, type WordPosition } from '../../quran';
import { allowingSilence, BLANK, type HeardFrame } from '../posteriors';
import { lexicon, PrefixTree, utterancesOf, type Utterance } from '../prefix-tree';
import { isGraded, startsAyah, type Transcript } from '../transcript';
import { ASIDES } from './asides';
import { asideCost, COSTS, insertionCost, jumpCost, stopCost, type Place } from './costs';
import { emissionsOf } from './emissions';

/** One word or phrase of a take. */
export interface Segment {
  /** A `match` is the word at `position`. An `insertion` and an `aside` (or a false start) come just before it. */
  kind: 'match' | 'insertion' | 'aside';
  position: WordPosition;
  said: Utterance;
  /** Those of its first and last sounds. */
  firstFrame: number;
  lastFrame: number;
  /** How well the audio fits it, from 0 to 1. */
  confidence: number;
}

/** A hypothesis's segments, the latest first, and the place that they lead to. */
interface Trace extends Place {
  segment?: Segment;
  previous?: Trace;
}

/** What a hypothesis is in the middle of: nothing, a word of the transcript, any word of the Quran, or an aside. */
type Within = 'gap' | 'text' | 'lexicon' | 'aside';

interface Hypothesis {
  score: number;
  within: Within;
  position: WordPosition;
  node: PrefixTree;
  /** Whether this frame is its node's sound, and not the blank after it. */
  sounding: boolean;
  /** The frame and the score at which its word began. */
  firstFrame: number;
  firstScore: number;
  trace: Trace;
}

const BEAM = 30;
/** Only hypotheses this near the best one between two words try anything but the next word. */
const JUMP_BEAM = 10;
/** A separate limit for each kind, or lexicon hypotheses would crowd out the text's in a badly heard stretch. */
const MAX_HYPOTHESES: Record<Within, number> = { gap: 16, text: 50, lexicon: 50, aside: 12 };
/** Only the likeliest next words are followed through sounds with a lower log score than this. */
const PLAUSIBLE = -4.5;
/** In a run of blank frames only the first few are searched. The rest would change every hypothesis's score equally. */
const BLANKS_SEARCHED = 2;
const SHORTEST_FALSE_START: Record<Within, number> = { gap: Infinity, text: 2, lexicon: Infinity, aside: 10 };
const WORDS_BACK = 6;
const WORDS_AHEAD = 3;
const BREATH_MS = 360;
/** A segment is settled once it is this old: if nothing disputes it, if something does, and if only its place is open. */
const SETTLE_MS = { undisputed: 1200, disputed: 6000, unplaced: 20_000 };
const DISPUTE_BEAM = 16;
const SETTLE_EVERY_FRAMES = 6;

/**
 * A look-ahead cost, charged on entering the lexicon so that pruning comes sooner. The word's real cost replaces it at
 * its end.
 */
const lookAheadCost = ({ inserted }: Trace) => (inserted > 0 ? COSTS.phraseInsertion : COSTS.insertion);

/** A beam search for which stretch of audio is which word: the text, with jumps, asides and inserted words. */
export class Aligner {
  private readonly transcript: Transcript;
  private readonly frameMs: number;
  private readonly openEnded: boolean;
  private readonly onSegment: (segment: Segment) => void;
  private readonly quran = concordance();
  private readonly trees: PrefixTree[] = [];
  private readonly positionsOfWord = new Map<number, WordPosition[]>();
  private beam: Hypothesis[];
  private next: Hypothesis[] = [];
  private readonly nextAt = new Map<PrefixTree, Hypothesis[]>();
  private sureBlanks = 0;
  private cutoff = 0;
  private bestGap = 0;
  private frame = 0;
  private settled: Trace;

  constructor(transcript: Transcript, frameMs: number, openEnded: boolean, onSegment: (segment: Segment) => void) {
    this.transcript = transcript;
    this.frameMs = frameMs;
    this.openEnded = openEnded;
    this.onSegment = onSegment;
    transcript.words.forEach(({ word }, position) => {
      if (!this.positionsOfWord.get(word)?.push(position)) this.positionsOfWord.set(word, [position]);
    });
    const position = transcript.start;
    const trace = (this.settled = { position, furthest: position, inserted: 0 });
    this.beam = [
      { score: 0, within: 'gap', position, node: ASIDES, sounding: false, firstFrame: 0, firstScore: 0, trace },
    ];
  }

  hear(frame: HeardFrame, paused: boolean): void {
    const isSureBlank = frame.merged.every((chance, symbol) => symbol === BLANK || chance < 0.002);
    this.sureBlanks = isSureBlank ? this.sureBlanks + 1 : 0;
    if (this.sureBlanks <= BLANKS_SEARCHED) this.advance(emissionsOf(allowingSilence(frame)));
    if (paused) this.chargeForPause();
    if (++this.frame % SETTLE_EVERY_FRAMES === 0) this.settle();
  }

  /** The best guess so far: the segments that are not yet settled, and the position of the word that should come next. */
  latest(paused: boolean): { unsettled: Pick<Segment, 'kind' | 'position'>[]; next: WordPosition } {
    // In a pause, a hypothesis that is still inside a word will never finish it.
    const between = paused ? this.beam.find(({ within }) => within === 'gap') : undefined;
    const { within, node, position, trace } = between ?? this.beam[0]!;
    const unsettled = this.segmentsUpTo(trace);
    if (within === 'text' && node.complete.length > 0)
      return { unsettled: [...unsettled, { kind: 'match', position }], next: position + 1 };
    // One inserted word is most often a wrong word in place of the next.
    const replaces = within !== 'text' && trace.inserted === 1 && !startsAyah(this.transcript, position);
    return { unsettled, next: position + Number(replaces) };
  }

  finish(): void {
    // A word that Stop cut short is dropped, as a false start would be.
    const final = ({ score, trace, within }: Hypothesis) =>
      score - stopCost(this.transcript, trace, this.openEnded) - (within === 'gap' ? 0 : BEAM);
    this.emitUpTo(this.beam.reduce((best, each) => (final(each) > final(best) ? each : best)).trace);
  }

  private advance(scores: Float32Array): void {
    this.next = [];
    this.nextAt.clear();
    this.cutoff = -Infinity;
    this.bestGap = this.beam.find(({ within }) => within === 'gap')?.score ?? -Infinity;
    for (const each of this.beam) {
      this.extend(each, each.node, false, each.score + scores[BLANK]!);
      if (each.sounding) this.extend(each, each.node, true, each.score + scores[each.node.symbol]!);
      if (each.within === 'gap') this.beginWords(each, scores);
      else this.branch(each, scores, each.within === 'lexicon' ? PLAUSIBLE : -Infinity);
    }
    for (const each of this.next) if (each.sounding && each.score > this.cutoff) this.endWords(each);
    const room = { ...MAX_HYPOTHESES };
    this.beam = this.next
      .filter(({ score }) => score > this.cutoff)
      .sort((a, b) => b.score - a.score)
      .filter(({ within }) => room[within]-- > 0);
  }

  private extend(from: Hypothesis, node: PrefixTree, sounding: boolean, score: number): void {
    if (score <= this.cutoff) return;
    const { within, position, firstFrame, firstScore, trace } = from;
    if (score - BEAM > this.cutoff) this.cutoff = score - BEAM;
    let here = this.nextAt.get(node);
    if (!here) this.nextAt.set(node, (here = []));
    for (const same of here) {
      if (same.position !== position || same.sounding !== sounding) continue;
      // What may follow an insertion costs less, so such a hypothesis is kept apart.
      if (within !== 'text' && same.trace.inserted > 0 !== trace.inserted > 0) continue;
      if (score > same.score) {
        same.score = score;
        same.firstFrame = firstFrame;
        same.firstScore = firstScore;
        same.trace = trace;
      }
      return;
    }
    const extended = { score, within, position, node, sounding, firstFrame, firstScore, trace };
    here.push(extended);
    this.next.push(extended);
  }

  private branch(from: Hypothesis, scores: Float32Array, least: number): void {
    for (const branch of from.node.branches) {
      const heard = scores[branch.symbol]!;
      if (heard > least) this.extend(from, branch, true, from.score + heard);
    }
  }

  private jumpCost(trace: Trace, to: WordPosition, frame: number): number {
    const { segment } = trace;
    const afterBreath = !segment || segment.kind === 'aside' || (frame - segment.lastFrame) * this.frameMs > BREATH_MS;
    return jumpCost(this.transcript, trace, to, afterBreath);
  }

  private beginWords(gap: Hypothesis, scores: Float32Array): void {
    const { transcript, frame } = this;
    const { position, trace } = gap;
    const begin = (within: Within, at: WordPosition, node: PrefixTree, cost: number, least: number) => {
      const score = gap.score - cost;
      if (score <= this.cutoff) return;
      const from = { score, within, position: at, node, sounding: false, firstFrame: frame, firstScore: score, trace };
      this.branch(from, scores, least);
    };
    const beginText = (to: WordPosition, least: number) => {
      const word = transcript.words[to];
      const tree = word && (this.trees[to] ??= new PrefixTree(utterancesOf(word.entry)));
      if (tree?.branches.some(({ symbol }) => scores[symbol]! > least && gap.score + scores[symbol]! > this.cutoff))
        begin('text', to, tree, this.jumpCost(trace, to, frame), least);
    };
    beginText(position, -Infinity);
    if (gap.score <= this.bestGap - JUMP_BEAM) return;
    begin('lexicon', position, lexicon(), lookAheadCost(trace), PLAUSIBLE);
    begin('aside', position, ASIDES, asideCost(transcript, position, this.openEnded), -Infinity);
    for (let to = position - WORDS_BACK; to <= position + WORDS_AHEAD; to++)
      if (to !== position) beginText(to, PLAUSIBLE);
    // The commonest long jumps. Through the lexicon they would be found only if every sound of the word were clear.
    if (trace.inserted > 0) beginText(position + trace.inserted, -Infinity);
    if (trace.furthest > position) beginText(trace.furthest, -Infinity);
    let nextAyah = position + 1;
    if (!startsAyah(transcript, position)) return;
    while (!startsAyah(transcript, nextAyah)) nextAyah++;
    if (isGraded(transcript, nextAyah)) beginText(nextAyah, -Infinity);
  }

  private endWords(from: Hypothesis): void {
    const { within, position, node, firstFrame, trace: previous } = from;
    const end = (kind: Segment['kind'], at: WordPosition, said: Utterance, cost: number) => {
      const score = from.score - cost + (within === 'lexicon' ? lookAheadCost(previous) : 0);
      if (score <= this.cutoff) return;
      const confidence = Math.exp((from.score - from.firstScore) / node.depth);
      const reached = kind === 'match' ? at + 1 : at;
      const trace = {
        segment: { kind, position: at, said, firstFrame, lastFrame: this.frame, confidence },
        previous,
        position: reached,
        furthest: isGraded(this.transcript, at) ? Math.max(previous.furthest, reached) : previous.furthest,
        inserted: kind === 'insertion' ? previous.inserted + 1 : 0,
      };
      this.extend({ ...from, within: 'gap', position: reached, trace }, ASIDES, false, score);
    };
    if (node.depth >= SHORTEST_FALSE_START[within] && node.complete.length === 0)
      end('aside', position, { sounds: node.sounds, letters: '' }, COSTS.falseStart);
    for (const said of node.complete) {
      if (within !== 'lexicon') {
        end(within === 'text' ? 'match' : 'aside', position, said, 0);
        continue;
      }
      const word = this.quran.wordOf(said.entry!);
      for (const to of this.positionsOfWord.get(word) ?? []) {
        const isNear = to >= position - WORDS_BACK && to <= position + WORDS_AHEAD;
        if (!isNear) end('match', to, said, this.jumpCost(previous, to, firstFrame));
      }
      const before = previous.inserted > 0 ? this.quran.wordOf(previous.segment!.said.entry!) : undefined;
      end('insertion', position, said, insertionCost(before, word));
    }
  }

  /** A word does not span a pause, so a hypothesis that waits inside one falls behind. */
  private chargeForPause(): void {
    if (this.beam.every(({ within }) => within === 'gap')) return;
    for (const each of this.beam) if (each.within !== 'gap') each.score -= (COSTS.pauseInWord * this.frameMs) / 1000;
    this.beam.sort((a, b) => b.score - a.score);
    this.beam = this.beam.filter(({ score }) => score > this.beam[0]!.score - BEAM);
  }

  /** Commits to the best hypothesis's older segments, and drops the hypotheses that disagree. */
  private settle(): void {
    const olderPart = ({ trace }: Hypothesis, ms: number) => {
      while (trace !== this.settled && (this.frame - trace.segment!.lastFrame) * this.frameMs < ms)
        trace = trace.previous!;
      return trace;
    };
    const best = this.beam[0]!;
    const recent = olderPart(best, SETTLE_MS.undisputed);
    const likely = this.beam.filter(({ score }) => score > best.score - DISPUTE_BEAM);
    const disputing = likely.filter((each) => olderPart(each, SETTLE_MS.undisputed) !== recent);
    // Twin ayahs sound the same, and only what follows them tells which was meant.
    const lastWords = ({ trace: { position } }: Hypothesis) =>
      [1, 2].map((back) => this.transcript.words[position - back]?.word).join();
    const isTwin = (one: Hypothesis) =>
      likely.some((other) => other.trace.position !== one.trace.position && lastWords(other) === lastWords(one));
    const age = SETTLE_MS[disputing.length === 0 ? 'undisputed' : disputing.some(isTwin) ? 'unplaced' : 'disputed'];
    const agreed = olderPart(best, age);
    this.beam = this.beam.filter((each) => olderPart(each, age) === agreed);
    this.emitUpTo(agreed);
  }

  private segmentsUpTo(last: Trace): Segment[] {
    const segments: Segment[] = [];
    for (let trace = last; trace !== this.settled; trace = trace.previous!) segments.unshift(trace.segment!);
    return segments;
  }

  private emitUpTo(last: Trace): void {
    const segments = this.segmentsUpTo(last);
    last.previous = undefined;
    this.settled = last;
    for (const segment of segments) this.onSegment(segment);
  }
}
