import { ayahAt, concordance, indexOfAyah, passageBetween, type AyahIndex, type WordPosition } from '../../quran';
import { withoutOtherVoices } from '../near-voice';
import { refAt, type Transcript } from '../transcript';
import {
  GRADER_VERSION,
  wasSaid,
  type Evidence,
  type ExtraEvidence,
  type RivalEvidence,
  type Span,
  type WordEvidence,
} from './evidence';
import { passesOf, type CalibratedSlot, type Passes } from './passes';

/** A word with less confidence than this is taken as noise, and does not count as speech. */
const AUDIBLE = 0.04;

/** A word of the text that fits badly still counts after one that fits. */
const isAudible = ({ kind, confidence }: CalibratedSlot, i: number, spoken: CalibratedSlot[]) =>
  confidence >= AUDIBLE ||
  (kind === 'match' && spoken[i - 1]?.kind === 'match' && spoken[i - 1]!.confidence >= AUDIBLE);

type SpanOf = (slot: CalibratedSlot) => Span;

const stored = ({ entry, ...rival }: CalibratedSlot['rivals'][number]): RivalEvidence => rival;

export function wordEvidence(
  transcript: Transcript,
  { words }: Passes,
  position: WordPosition,
  spanOf: SpanOf,
): WordEvidence {
  const passes = words.get(position) ?? [];
  const last = passes.at(-1);
  const earlier = passes.slice(0, -1).flatMap(({ rivals }) => rivals);
  return {
    ...refAt(transcript, position),
    span: last ? spanOf(last) : null,
    ...(last && last.rivals.length > 0 && { rivals: last.rivals.map(stored) }),
    ...(earlier.length > 0 && { earlierRivals: earlier.map(stored) }),
  };
}

export function extraEvidence(
  transcript: Transcript,
  { position, slots }: Passes['extras'][number],
  spanOf: SpanOf,
): ExtraEvidence[] {
  const after =
    position > transcript.start
      ? refAt(transcript, position - 1)
      : { ...refAt(transcript, transcript.start), wordIndex: 0 };
  return slots.flatMap((slot) => {
    const { letters, entry } = slot.said!;
    // A refrain said once too often was aligned as text and has no rival, so it counts as certainly said.
    const matched = {
      kind: 'extra' as const,
      letters,
      spelling: concordance().spelling(entry!),
      margins: [],
      textChance: 0,
    };
    const rival = slot.kind === 'match' ? matched : slot.rivals[0];
    return rival ? { ...after, span: spanOf(slot), ...stored(rival) } : [];
  });
}

function driftsOf({ words, start, end }: Transcript, passes: Passes): Evidence['drifts'] {
  const quran = concordance();
  const said = new Map<AyahIndex, { words: number[]; departs: boolean }>();
  const ayahOf = (position: WordPosition) => {
    const index = indexOfAyah(words[position]!);
    return said.get(index) ?? said.set(index, { words: [], departs: false }).get(index)!;
  };
  const rivalIn = (slot: CalibratedSlot) =>
    slot.rivals.find((rival) => (rival.kind === 'word' || rival.kind === 'extra') && wasSaid(rival));
  // A late start or an early stop is not a drift. A skip counts only if more of its ayah follows.
  let leftOut: unknown;
  for (let position = start; position <= end; position++) {
    for (const slot of passes.extras.filter((run) => run.position === position).flatMap(({ slots }) => slots)) {
      if (!rivalIn(slot)) continue;
      const ayah = ayahOf(Math.max(start, position - 1));
      ayah.words.push(quran.wordOf(slot.said!.entry!));
      ayah.departs = true;
    }
    if (position === end) break;
    const [ayah, last] = [ayahOf(position), passes.words.get(position)?.at(-1)];
    const rival = last && rivalIn(last);
    if (!last || rival?.letters === '') leftOut = (last || ayah.words.length > 0) && ayah;
    else {
      ayah.words.push(rival?.entry === undefined ? words[position]!.word : quran.wordOf(rival.entry));
      ayah.departs ||= !!rival || leftOut === ayah;
    }
  }
  return [...said]
    .filter(([, { departs }]) => departs)
    .flatMap(([index, ayah]) =>
      quran.lookAlikes(ayahAt(index), ayah.words).map((into) => ({ from: ayahAt(index), into })),
    );
}

/** Writes the slots of a take as evidence. */
export function gather(
  transcript: Transcript,
  allSlots: CalibratedSlot[],
  model: string | null,
  spanOf: SpanOf,
): Evidence {
  const quran = concordance();
  const { start, end, words } = transcript;
  const slots = withoutOtherVoices(transcript, allSlots);
  const passes = passesOf(transcript, slots);
  const spoken = slots.filter(({ kind, said }) => said && kind !== 'aside');
  const sources = passes.extras.map((run) =>
    quran.sourceOf(
      run.slots.map(({ said }) => quran.wordOf(said!.entry!)),
      words[Math.min(run.position, end - 1)]!,
    ),
  );
  // Text from elsewhere is a drift only if it comes from a look-alike of the ayah that it was added to.
  const mayBeDrift = ({ position }: Passes['extras'][number], i: number) =>
    !sources[i] || quran.holdsMostOf([sources[i].start], words[Math.max(start, position - 1)]!);
  return {
    version: 2,
    model,
    grader: GRADER_VERSION,
    passage: passageBetween(words[start]!, words[end - 1]),
    wordsHeard: spoken.filter(isAudible).length,
    wordsAround: passes.wordsAround,
    wordsMatched: [...passes.words.values()].filter((each) => each.some(({ kind }) => kind === 'match')).length,
    clarity:
      Math.round((100 * spoken.reduce((sum, { confidence }) => sum + confidence, 0)) / (spoken.length || 1)) / 100,
    words: Array.from({ length: end - start }, (_, i) => wordEvidence(transcript, passes, start + i, spanOf)),
    extras: passes.extras.flatMap((run, i) =>
      extraEvidence(transcript, run, spanOf).map((extra) => ({ ...extra, ...(sources[i] && { source: sources[i] }) })),
    ),
    runs: passes.runs.map(([first, last]) => [first - start, last - start]),
    drifts: driftsOf(transcript, { ...passes, extras: passes.extras.filter(mayBeDrift) }),
  };
}
