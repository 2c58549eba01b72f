import { ayahAt, concordance, indexOfAyah, type WordRef } from '../quran';
import type { Judged } from './caution';
import { stands, type Doubt, type Evidence, type ExtraEvidence, type Span, type WordEvidence } from './evidence';
import type { Passes } from './passes';
import type { Script } from './script';

const stored = ({ letters, spelling, textChance }: Doubt): Doubt => ({ letters, spelling, textChance });

/** Writes what stands of a take as evidence. */
export class Transcript {
  private readonly script: Script;
  private readonly passes: Passes;
  private readonly msAt: (frame: number) => number;

  constructor(script: Script, passes: Passes, msAt: (frame: number) => number) {
    this.script = script;
    this.passes = passes;
    this.msAt = msAt;
  }

  ref(position: number): WordRef {
    const { surah, ayah, wordIndex } = this.script.words[position]!;
    return { surah, ayah, wordIndex };
  }

  word(position: number): WordEvidence {
    const { last, earlier = [] } = this.passes.words.get(position) ?? {};
    if (!last || (last.kind === 'skipped' && last.doubts[0]!.textChance === 0))
      return { ...this.ref(position), span: null };
    const earlierDoubts = earlier.flatMap(({ doubts }) => doubts.map(stored));
    return {
      ...this.ref(position),
      span: this.span(last),
      ...(last.doubts.length > 0 && { doubts: last.doubts.map(stored) }),
      ...(earlierDoubts.length > 0 && { earlierDoubts }),
      ...(last.ending !== undefined && { endingChance: Math.round(1000 * last.ending) / 1000 }),
    };
  }

  words(): WordEvidence[] {
    const { start, end } = this.script;
    return Array.from({ length: end - start }, (_, i) => this.word(start + i));
  }

  extras(): ExtraEvidence[] {
    const { start, end } = this.script;
    return this.passes.extras
      .filter(({ position }) => position >= start && position <= end)
      .map((extra) => ({
        ...(extra.position > start ? this.ref(extra.position - 1) : { ...this.ref(start), wordIndex: 0 }),
        span: this.span(extra),
        ...stored(extra.doubts[0]!),
      }));
  }

  drifts(): Evidence['drifts'] {
    const { words, start, end } = this.script;
    const said = new Map<number, { words: number[]; departs: boolean }>();
    const note = (position: number, finding: Judged | undefined) => {
      const index = indexOfAyah(words[position]!);
      const ayah = said.get(index) ?? { words: [], departs: false };
      said.set(index, ayah);
      const doubt = finding?.doubts.find(stands);
      if (doubt) ayah.departs = true;
      if (doubt ? doubt.letters !== '' : finding?.kind !== 'extra')
        ayah.words.push(doubt?.word ?? words[position]!.word);
    };
    for (let position = start; position <= end; position++) {
      for (const extra of this.passes.extras)
        if (extra.position === position) note(Math.max(start, position - 1), extra);
      if (position < end) note(position, this.passes.words.get(position)?.last);
    }
    return [...said].flatMap(([index, { words: heard, departs }]) => {
      const from = ayahAt(index);
      return departs
        ? concordance()
            .lookAlikes(from, heard)
            .map((into) => ({ from, into }))
        : [];
    });
  }

  private span({ start, end }: Judged): Span {
    return [this.msAt(start), this.msAt(end)];
  }
}
