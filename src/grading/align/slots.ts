import { concordance, formsOf, type WordPosition } from '../../quran';
import type { Utterance } from '../prefix-tree';
import { isAyahAt, isGraded, startsAyah, type Transcript } from '../transcript';
import { editDistance } from '../verdict/modes';
import type { Segment } from './aligner';
import { firstSkipped } from './costs';

/** One place in the take that is rescored: a segment, or a word of the text that was skipped. */
export interface Slot extends Omit<Segment, 'kind' | 'said'> {
  kind: Segment['kind'] | 'substitution' | 'deletion';
  /** A deletion has none. Its frames are those of the sounds on each side. */
  said?: Utterance;
}

/** A longer skip, or one of a whole ayah, is certain without rescoring, and gets no slots. */
const MAX_DELETIONS = 2;
/** An insertion that has this many after it replaces no word. */
const MAX_WAITING = 12;
/** In words. Fewer than this are the same as others of their ayah by chance. */
const SHORTEST_PHRASE = 3;
/** The cost of leaving a word unpaired. Pairing costs from 0, for the same sounds, to 1. */
const UNPAIRED = 0.7;

export const isWord = ({ kind }: Pick<Slot, 'kind'>): boolean => kind !== 'insertion' && kind !== 'aside';

const wordOf = ({ said }: Segment) => concordance().wordOf(said.entry!);

/** Turns segments into slots. Words inserted where others were skipped are paired with them, as substitutions. */
export class SlotBuilder {
  private readonly transcript: Transcript;
  private readonly onSlot: (slot: Slot) => void;
  private readonly inserted: Segment[] = [];
  private position: WordPosition;
  private furthest: WordPosition;
  private lastFrame = 0;

  constructor(transcript: Transcript, onSlot: (slot: Slot) => void) {
    this.transcript = transcript;
    this.onSlot = onSlot;
    this.position = this.furthest = transcript.start;
  }

  get isWaiting(): boolean {
    return this.inserted.length > 0;
  }

  add(segment: Segment): void {
    if (segment.kind === 'insertion') {
      if (this.inserted.push(segment) > MAX_WAITING) this.emit(this.inserted.shift()!);
      return;
    }
    this.matchInsertedText();
    this.reach(segment.position, segment.firstFrame);
    this.emit(segment);
    this.position = segment.position + Number(segment.kind === 'match');
    if (isGraded(this.transcript, segment.position)) this.furthest = Math.max(this.furthest, this.position);
  }

  /** Gives up waiting on insertions that began before a frame. Returns whether the last slot is that old. */
  flushBefore(frame: number): boolean {
    const waiting = this.inserted.length;
    if (waiting > 0 && this.inserted[0]!.firstFrame < frame) {
      // With no word after it to say otherwise, a single word was said in place of the next one.
      const target = this.position + Number(waiting === 1);
      this.reach(target, this.inserted.at(-1)!.lastFrame);
      this.position = target;
    }
    return this.lastFrame < frame;
  }

  finish(frameCount: number): void {
    this.matchInsertedText();
    this.reach(this.transcript.end, frameCount);
    this.position = this.transcript.end;
  }

  /** Inserting a short ayah of the passage, or a phrase from just ahead, costs the aligner less than jumping there and back. */
  private matchInsertedText(): void {
    const { transcript, inserted } = this;
    if (inserted.length < 2) return;
    const said = inserted.map(wordOf);
    const at = transcript.words.findIndex((_, from) => isGraded(transcript, from) && isAyahAt(transcript, from, said));
    const match = (from: WordPosition, count: number) => {
      const [matched, rest] = [inserted.splice(0, count), inserted.splice(0)];
      matched.forEach((segment, i) => this.add({ ...segment, kind: 'match', position: from + i }));
      inserted.push(...rest);
    };
    if (at >= 0) return match(at, said.length);
    for (let from = this.position + 1; !startsAyah(transcript, from); from++) {
      const count = [...said, -1].findIndex((word, i) => word !== transcript.words[from + i]?.word);
      if (count >= SHORTEST_PHRASE) return match(from, count);
    }
  }

  private emit(slot: Slot): void {
    if (slot.said) this.lastFrame = slot.lastFrame;
    this.onSlot(slot);
  }

  /** Gives the slots between the last word and the one at `target`, which begins at `frame`. */
  private reach(target: WordPosition, frame: number): void {
    const { transcript, position, furthest } = this;
    const inserted = this.inserted.splice(0);
    const replacesAll = target - position <= inserted.length;
    const from = Math.max(transcript.start, replacesAll ? position : firstSkipped({ position, furthest }, target));
    let skipped = Array.from({ length: Math.min(target, transcript.end) - from }, (_, i) => from + i);
    const isWholeAyahs =
      inserted.length === 0 && startsAyah(transcript, from) && startsAyah(transcript, from + skipped.length);
    const isLong = isWholeAyahs || skipped.length > 2 * inserted.length + MAX_DELETIONS;
    if (isLong && inserted.length > 0) {
      // They belong to the end of the skip that they were said nearest to.
      const leadsIn = frame - inserted.at(-1)!.lastFrame < inserted[0]!.firstFrame - this.lastFrame;
      skipped =
        leadsIn && target < transcript.end ? skipped.slice(-inserted.length) : skipped.slice(0, inserted.length);
    } else if (isLong) skipped = [];
    let next = skipped[0] ?? position;
    for (const { segment, at } of this.pair(inserted, skipped)) {
      if (at !== undefined) next = at + 1;
      if (at === undefined) this.emit({ ...segment!, position: next });
      else if (segment)
        this.emit({
          ...segment,
          kind: wordOf(segment) === transcript.words[at]!.word ? 'match' : 'substitution',
          position: at,
        });
      else this.emit({ kind: 'deletion', position: at, firstFrame: this.lastFrame, lastFrame: frame, confidence: 0 });
    }
  }

  /** The two lists side by side, by the least edit distance between their sounds. */
  private pair(inserted: Segment[], skipped: WordPosition[]): { segment?: Segment; at?: WordPosition }[] {
    const distance = ({ said }: Segment, at: WordPosition) =>
      Math.min(
        ...formsOf(this.transcript.words[at]!.entry).map(
          ({ sounds }) => editDistance(sounds, said.sounds) / Math.max(sounds.length, said.sounds.length),
        ),
      );
    type Pairing = { cost: number; pairs: { segment?: Segment; at?: WordPosition }[] };
    const plus = ({ cost, pairs }: Pairing, more: number, segment?: Segment, at?: WordPosition) => ({
      cost: cost + more,
      pairs: [...pairs, { segment, at }],
    });
    let row: Pairing[] = [{ cost: 0, pairs: [] }];
    for (const at of skipped) row.push(plus(row.at(-1)!, UNPAIRED, undefined, at));
    for (const segment of inserted) {
      const above = row;
      row = [plus(above[0]!, UNPAIRED, segment)];
      skipped.forEach((at, i) => {
        const options = [
          plus(above[i]!, distance(segment, at), segment, at),
          plus(above[i + 1]!, UNPAIRED, segment),
          plus(row[i]!, UNPAIRED, undefined, at),
        ];
        row.push(options.reduce((best, each) => (each.cost < best.cost ? each : best)));
      });
    }
    return row.at(-1)!.pairs;
  }
}
