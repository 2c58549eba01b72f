import type { Aligner } from './align/aligner';
import { isWord } from './align/slots';
import type { Span } from './evidence/evidence';
import { extraEvidence, wordEvidence } from './evidence/gather';
import { passesOf, type CalibratedSlot } from './evidence/passes';
import { withoutOtherVoices } from './near-voice';
import { isGraded, refAt, type Script } from './script';
import type { Mark, Mode, Progress } from './types';
import { mistakesIn } from './verdict/marks';

/** Says where a take has got to while it goes on. */
export class LiveReport {
  private readonly script: Script;
  private readonly slots: CalibratedSlot[];
  private readonly spanOf: (slot: CalibratedSlot) => Span;
  /** The positions that have been reported as heard. */
  private readonly reported = new Set<number>();
  private slotCount = 0;
  /** The position after the furthest word that is settled. */
  private reached: number;
  private mistakes: Mark[] = [];

  /** `slots` grows as the take goes on. */
  constructor(script: Script, slots: CalibratedSlot[], spanOf: (slot: CalibratedSlot) => Span) {
    this.script = script;
    this.slots = slots;
    this.spanOf = spanOf;
    this.reached = script.start;
  }

  next({ unsettled, next }: ReturnType<Aligner['latest']>, mode: Mode): Omit<Progress, 'quietMs'> {
    const { script, reported } = this;
    const passed = [];
    for (const slot of this.slots.slice(this.slotCount))
      while (isWord(slot) && isGraded(script, slot.position) && this.reached <= slot.position)
        passed.push(this.reached++);
    if (this.slotCount < this.slots.length) this.updateMistakes(mode);
    this.slotCount = this.slots.length;
    const guessed = unsettled.filter(isWord).map(({ position }) => position);
    const heard = [...new Set([...passed, ...guessed])].filter((at) => isGraded(script, at) && !reported.has(at));
    for (const position of heard) reported.add(position);
    return {
      heard: heard.map((position) => refAt(script, position)),
      next: next < script.end ? refAt(script, Math.max(next, script.start)) : null,
      mistakes: this.mistakes,
    };
  }

  private updateMistakes(mode: Mode): void {
    const { script, spanOf } = this;
    const passes = passesOf(script, withoutOtherVoices(script, this.slots));
    const doubted = [];
    for (let position = script.start; position < this.reached; position++)
      if (passes.words.get(position)?.at(-1)!.rivals.length !== 0)
        doubted.push(wordEvidence(script, passes, position, spanOf));
    const mistakes = mistakesIn(
      doubted,
      passes.extras.flatMap((run) => extraEvidence(script, run, spanOf)),
      mode,
    );
    if (JSON.stringify(mistakes) !== JSON.stringify(this.mistakes)) this.mistakes = mistakes;
  }
}
