import type { WordPosition } from '../quran';
import type { Aligner } from './align/aligner';
import { isWord } from './align/slots';
import type { Span } from './evidence/evidence';
import { extraEvidence, wordEvidence } from './evidence/gather';
import { passesOf, type CalibratedSlot } from './evidence/passes';
import { withoutOtherVoices } from './near-voice';
import { isGraded, refAt, type Transcript } from './transcript';
import type { Mark, Mode, Progress } from './types';
import { mistakesIn } from './verdict/marks';

/** Says where a take has got to while it goes on. */
export class LiveReport {
  private readonly transcript: Transcript;
  private readonly slots: CalibratedSlot[];
  private readonly spanOf: (slot: CalibratedSlot) => Span;
  /** The positions that have been reported as heard. */
  private readonly reported = new Set<WordPosition>();
  private slotCount = 0;
  /** The position after the furthest word that is settled. */
  private reached: WordPosition;
  private mistakes: Mark[] = [];

  /** `slots` grows as the take goes on. */
  constructor(transcript: Transcript, slots: CalibratedSlot[], spanOf: (slot: CalibratedSlot) => Span) {
    this.transcript = transcript;
    this.slots = slots;
    this.spanOf = spanOf;
    this.reached = transcript.start;
  }

  next({ unsettled, next }: ReturnType<Aligner['latest']>, mode: Mode): Omit<Progress, 'quietMs'> {
    const { transcript, reported } = this;
    const passed = [];
    for (const slot of this.slots.slice(this.slotCount))
      while (isWord(slot) && isGraded(transcript, slot.position) && this.reached <= slot.position)
        passed.push(this.reached++);
    if (this.slotCount < this.slots.length) this.updateMistakes(mode);
    this.slotCount = this.slots.length;
    const guessed = unsettled.filter(isWord).map(({ position }) => position);
    const heard = [...new Set([...passed, ...guessed])].filter((at) => isGraded(transcript, at) && !reported.has(at));
    for (const position of heard) reported.add(position);
    return {
      heard: heard.map((position) => refAt(transcript, position)),
      next: next < transcript.end ? refAt(transcript, Math.max(next, transcript.start)) : null,
      mistakes: this.mistakes,
    };
  }

  private updateMistakes(mode: Mode): void {
    const { transcript, spanOf } = this;
    const passes = passesOf(transcript, withoutOtherVoices(transcript, this.slots));
    const doubted = [];
    for (let position = transcript.start; position < this.reached; position++)
      if (passes.words.get(position)?.at(-1)!.rivals.length !== 0)
        doubted.push(wordEvidence(transcript, passes, position, spanOf));
    const mistakes = mistakesIn(
      doubted,
      passes.extras.flatMap((run) => extraEvidence(transcript, run, spanOf)),
      mode,
    );
    if (JSON.stringify(mistakes) !== JSON.stringify(this.mistakes)) this.mistakes = mistakes;
  }
}
