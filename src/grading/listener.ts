import { ayahAt, concordance, indexOfAyah, passageAyahs, type Passage } from '../quran';
import type { Frame } from '../recognition';
import { earFor, Moments, type Ear } from './acoustics';
import { stands, type Doubt, type Evidence, type ExtraEvidence, type Span, type WordEvidence } from './evidence';
import { Examiner, type Finding } from './examiner';
import { Expectations } from './expectations';
import { Follower } from './follower';
import { Passes } from './passes';
import { textChance, trustAt, type Rival } from './relisten';
import { scriptFor, type Script } from './script';

/** A word that fits worse than this is noise, and does not show that anyone spoke. */
const AUDIBLE = 0.04;
const FEWEST_TO_STRAY = 5;
const ASTRAY_TRUST = 1.5;

/** Frames in, evidence out: follow, re-listen, keep the last pass. */
export class Listener {
  private readonly passage: Passage;
  private readonly frameMs: number;
  private readonly ear: Ear;
  private readonly script: Script;
  private readonly moments = new Moments();
  private readonly follower: Follower;
  private readonly examiner: Examiner;
  private readonly passes: Passes;
  private readonly confidences: number[] = [];
  private followed = 0;

  constructor(passage: Passage, { vocabulary, frameMs }: { vocabulary: string; frameMs: number }) {
    this.passage = passage;
    this.frameMs = frameMs;
    this.ear = earFor(vocabulary);
    this.script = scriptFor(passage);
    const expect = new Expectations(this.script);
    this.passes = new Passes(this.script);
    this.examiner = new Examiner(expect, this.moments, (finding) => {
      if (finding.kind !== 'skipped' && finding.kind !== 'aside') this.confidences.push(finding.confidence);
      if (finding.kind === 'text') this.followed++;
      this.passes.add(finding);
    });
    this.follower = new Follower(expect, (step) => this.examiner.examine(step));
  }

  hear(frame: Frame): void {
    const moment = this.ear(frame);
    this.moments.push(moment);
    this.follower.hear(moment);
  }

  finish(): Evidence {
    this.follower.finish();
    this.examiner.examine(undefined);
    this.passes.finish();
    const { confidences, passage } = this;
    const clarity =
      Math.round((100 * confidences.reduce((sum, each) => sum + each, 0)) / (confidences.length || 1)) / 100;
    // Where little of the text was found, there is no reason to expect the rest of it.
    const astray = confidences.length >= FEWEST_TO_STRAY && this.followed < confidences.length / 3;
    const trust = astray ? ASTRAY_TRUST : trustAt(clarity);
    const doubt = (rival: Rival): Doubt => ({
      letters: rival.letters,
      spelling: rival.spelling,
      textChance: textChance(rival, trust),
    });
    const wordsHeard = confidences.filter((confidence) => confidence >= AUDIBLE).length;
    return {
      version: 1,
      passage,
      wordsHeard,
      clarity,
      words: this.words(doubt),
      extras: this.extras(doubt),
      drifts: this.drifts(doubt),
    };
  }

  private span({ start, end }: Finding): Span {
    return [start * this.frameMs, end * this.frameMs];
  }

  private words(doubt: (rival: Rival) => Doubt): WordEvidence[] {
    const { words, start, end } = this.script;
    return words.slice(start, end).map(({ surah, ayah, wordIndex }, i) => {
      const { last, earlier = [] } = this.passes.words.get(start + i) ?? {};
      const doubts = last?.rivals.map(doubt) ?? [];
      const earlierDoubts = earlier.flatMap(({ rivals }) => rivals.map(doubt));
      if (!last || (last.kind === 'skipped' && doubts[0]!.textChance === 0))
        return { surah, ayah, wordIndex, span: null };
      return {
        surah,
        ayah,
        wordIndex,
        span: this.span(last),
        ...(doubts.length > 0 && { doubts }),
        ...(earlierDoubts.length > 0 && { earlierDoubts }),
      };
    });
  }

  private extras(doubt: (rival: Rival) => Doubt): ExtraEvidence[] {
    const { words, start, end } = this.script;
    return this.passes.extras
      .filter(({ position }) => position >= start && position <= end)
      .map((extra) => {
        const { surah, ayah, wordIndex } =
          extra.position > start ? words[extra.position - 1]! : { ...words[start]!, wordIndex: 0 };
        return { surah, ayah, wordIndex, span: this.span(extra), ...doubt(extra.rivals[0]!) };
      });
  }

  private drifts(doubt: (rival: Rival) => Doubt): Evidence['drifts'] {
    const { words, start, end } = this.script;
    const said = new Map(
      passageAyahs(this.passage).map((ayah) => [indexOfAyah(ayah), { words: [] as number[], departs: false }]),
    );
    const note = (position: number, finding: Finding | undefined) => {
      const ayah = said.get(indexOfAyah(words[position]!))!;
      const rival = finding?.rivals.find((each) => stands(doubt(each)));
      if (rival) ayah.departs = true;
      if (rival ? rival.letters !== '' : finding?.kind !== 'extra')
        ayah.words.push(rival?.word ?? words[position]!.word);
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
}
