import { formsOf } from '../../quran';
import { isWord, type Slot } from '../align/slots';
import { extentOf, voiceOnset, type Extent } from '../align/timing';
import { allowingSilence, asSilence, decibels, type HeardFrame } from '../posteriors';
import type { SlidingWindow } from '../sliding-window';
import { isGraded, startsAyah, type Transcript } from '../transcript';
import { withOtherPrefix } from './affixes';
import type { Context, Readings } from './forward';
import { rivalSetsOfExtra, rivalSetsOfWord, type RivalSet } from './rival-sets';
import { greedySounds, NO_WORD } from './rivals';

/** A slot with all that was measured of it. */
export interface ScoredSlot extends Slot, Extent {
  rivalSets: RivalSet[];
  /** Of its audio, in decibels. */
  level: number;
  durationMs: number;
  pausedBefore: boolean;
  /** The recording began as this word did. */
  opensRecording: boolean;
  /** How much worse the text fits than the likeliest sounds do, in nats: here, and as a rule in the words before. */
  misfit: number;
  usualMisfit: number;
}

/** The frames over which a slot was scored, from `start` up to `end`, and the neighbours in them. */
export interface Stretch {
  start: number;
  end: number;
  context: Context;
}

/** How far a stretch reaches into the neighbours, and into a pause. */
const CONTEXT_MS = { least: 480, most: 1400, pause: 400 };
/** How far into a pause a word that the model dropped is listened for. */
const DELETION_MS = 1600;
/** A first sound this early in the frames, which begin with some silence, was under way when the recording began. */
const OPENING_MS = 320;
/** The prior of a neighbour's not being the text. Two neighbours then cannot both be blamed for one slip. */
const OTHER_READING = 0.02;
const USUAL_WORDS = 20;
/** The cap on one word's misfit in the running mean, so that a slip does not make the voice seem poorly heard. */
const MAX_MISFIT = 12;

/** Scores each slot against its rivals, between its neighbours, as soon as the next word is known. */
export class Rescorer {
  private readonly transcript: Transcript;
  private readonly frames: SlidingWindow<HeardFrame>;
  private readonly frameMs: number;
  private readonly onScored: (slot: ScoredSlot, stretch: Stretch) => void;
  private readonly waiting: Slot[] = [];
  /** The last slot in which something was said, and the deletions since. */
  private before: ScoredSlot[] = [];
  /** The latest words' misfits, seeded with an ordinary voice's. */
  private readonly misfits = [3, 3];

  constructor(
    transcript: Transcript,
    frames: SlidingWindow<HeardFrame>,
    frameMs: number,
    onScored: (slot: ScoredSlot, stretch: Stretch) => void,
  ) {
    this.transcript = transcript;
    this.frames = frames;
    this.frameMs = frameMs;
    this.onScored = onScored;
  }

  add(slot: Slot): void {
    this.waiting.push(slot);
    while (slot.said && this.waiting.length > 1) this.scoreNext();
  }

  /** Scores the waiting slots now, with no next word as context. */
  flush(): void {
    while (this.waiting.length > 0) this.scoreNext();
  }

  private scoreNext(): void {
    const { transcript, frames, misfits } = this;
    const slot = this.waiting.shift()!;
    const previous = this.before.find(({ said }) => said);
    const next = this.waiting.find(({ said }) => said);
    const extent = slot.said
      ? extentOf(slot, previous, next, frames, this.frameMs)
      : this.deletionExtent({ ...slot, lastFrame: next?.firstFrame ?? slot.lastFrame }, !previous, !next);
    const [first, last] = slot.said ? [slot.firstFrame, slot.lastFrame] : [extent.start, extent.end];
    const { start, end, context } = this.stretchAround(first, last, previous, next, extent);
    const pausedBefore = previous?.pausedAfter ?? true;
    const own = slot.said ? frames.slice(first, last + 1) : frames.slice(first + 1, last);

    const isInPause = (frame: number) =>
      !slot.said || (frame < extent.start - 1 && pausedBefore) || (frame > extent.end && extent.pausedAfter);
    const onset = slot.said && pausedBefore ? voiceOnset(slot, frames, this.frameMs) : 0;
    context.opensRecording = !!slot.said && !previous && onset <= first && first * this.frameMs < OPENING_MS;
    const isBeforeVoice = (frame: number) => onset > first && frame < onset && frame >= (previous?.end ?? 0);
    const heard = frames
      .slice(start, end)
      .map((frame, i) =>
        isBeforeVoice(start + i) ? asSilence(frame) : isInPause(start + i) ? allowingSilence(frame) : frame,
      );

    let [rivalSets, misfit]: [RivalSet[], number] = [[], 0];
    if (isWord(slot) && isGraded(transcript, slot.position)) {
      const isJoined = !extent.pausedAfter && next?.position === slot.position + 1;
      const word = {
        said: slot.said,
        entry: transcript.words[slot.position]!.entry,
        heard: greedySounds(own),
        isJoined,
        isBeforeOther: !extent.pausedAfter && (!isJoined || next.kind !== 'match'),
      };
      const rescored = rivalSetsOfWord(word, heard, context);
      [rivalSets, misfit] = [rescored.rivalSets, Math.max(0, -rescored.textScore)];
    } else if (slot.kind === 'insertion') rivalSets = rivalSetsOfExtra(slot, heard, context);

    const scored = {
      ...slot,
      ...extent,
      rivalSets,
      level: decibels(own.reduce((sum, { power }) => sum + power, 0) / (own.length || 1)),
      durationMs: (extent.end - extent.start) * this.frameMs,
      pausedBefore,
      opensRecording: context.opensRecording,
      misfit,
      usualMisfit: misfits.reduce((sum, each) => sum + each) / misfits.length,
    };
    if (
      slot.kind === 'match' &&
      isGraded(transcript, slot.position) &&
      misfits.push(Math.min(misfit, MAX_MISFIT)) > USUAL_WORDS
    )
      misfits.shift();
    this.before = slot.said ? [scored] : [...this.before, scored];
    this.onScored(scored, { start, end, context });
  }

  private stretchAround(
    first: number,
    last: number,
    previous: ScoredSlot | undefined,
    next: Slot | undefined,
    { pausedAfter }: Extent,
  ): Stretch {
    const { frames } = this;
    const reach = (gap: number, isPause = true) => {
      const pastHeldSound = Math.min(gap * this.frameMs + CONTEXT_MS.least / 2, CONTEXT_MS.most);
      return Math.round((isPause ? CONTEXT_MS.pause : Math.max(CONTEXT_MS.least, pastHeldSound)) / this.frameMs);
    };
    const start = Math.max(
      previous?.firstFrame ?? 0,
      first - reach(first - (previous?.lastFrame ?? 0), previous?.pausedAfter),
    );
    const end =
      Math.min(next?.lastFrame ?? frames.length - 1, last + reach((next?.firstFrame ?? 0) - last, pausedAfter)) + 1;
    // One more than was heard there, since the model drops sounds.
    const cutOff = (from: number, to: number) => greedySounds(frames.slice(from, to)).length + 1;
    const cut = {
      before: previous && previous.lastFrame >= start ? cutOff(previous.firstFrame, start) : Infinity,
      after: next && next.firstFrame < end ? cutOff(end, next.lastFrame + 1) : Infinity,
    };
    const readingsOf = (neighbour: Slot | ScoredSlot) => this.readingsOf(neighbour);
    return { start, end, context: { before: this.before.map(readingsOf), after: this.waiting.map(readingsOf), cut } };
  }

  /** In a long pause, an ayah's first word would have come at its end, and any other word at its start. */
  private deletionExtent({ firstFrame, lastFrame, position }: Slot, isFirst: boolean, isLast: boolean): Extent {
    const length = Math.max(1, Math.min(lastFrame - firstFrame, Math.round(DELETION_MS / this.frameMs)));
    const start = isFirst || (!isLast && startsAyah(this.transcript, position)) ? lastFrame - length : firstFrame;
    return { start: Math.max(0, start), end: Math.max(1, start + length), pausedAfter: isLast };
  }

  private readingsOf(slot: Slot | ScoredSlot): Readings {
    if (slot.kind === 'aside')
      return [
        { sounds: slot.said!.sounds, prior: 1 },
        { sounds: '', prior: 1 },
      ];
    // A word that ran on keeps the ending that it was heard with, or a rival could take that for its own first syllable.
    const ranOn =
      'rivalSets' in slot && !slot.pausedAfter && slot.kind === 'match' ? slot.said!.sounds.slice(0, -1) : '';
    const text = isWord(slot)
      ? formsOf(this.transcript.words[slot.position]!.entry).filter(({ sounds }) => sounds !== ranOn)
      : [NO_WORD];
    const rivals =
      'rivalSets' in slot
        ? slot.rivalSets
            .flatMap((rivalSet) => rivalSet.rivals)
            .filter(({ margins }) => margins[0]! > 1 - Math.log(OTHER_READING))
        : slot.kind === 'match'
          ? withOtherPrefix(slot.said!)
          : [];
    return [
      ...text.map(({ sounds }) => ({ sounds, prior: 1 })),
      ...[slot.said ?? NO_WORD, ...rivals].map(({ sounds }) => ({ sounds, prior: OTHER_READING })),
    ];
  }
}
