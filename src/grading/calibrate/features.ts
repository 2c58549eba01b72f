import { concordance, lettersOf } from '../../quran';
import type { ScoredSlot } from '../rescore/rescorer';
import type { MeasuredRival, RivalSet } from '../rescore/rival-sets';
import { startsAyah, type Transcript } from '../transcript';
import { editDistance, mergeSimilar, swapsPronoun } from '../verdict/modes';

/** By name. One that is left out is 0. */
export type Features = Record<string, number>;

/** Pairs of letters, after Medium's merging, that noise and accents also confuse. */
const NEAR_SOUNDS = /^(mn|ln|hx|gx|kx|gk|gr|dz|st|fs|jz|dj|cs|Iy|Uw|2h|bf|bm|bw|bd|dt|kt|lr)$/;

/** In nats. One misheard sound seldom gives more. */
const LARGE_MARGIN = 12;

/** Sounds that are quicker than this are often misheard. */
const UNHURRIED_SOUND_MS = 110;

/** About linear up to a few nats, and logarithmic beyond. */
const compress = (nats: number) => Math.asinh(Math.max(-40, Math.min(40, nats)) / 4);

/** How much a similar ayah has this word here, or leaves the text's word out. In nats. */
function likenessOf(
  { words }: Transcript,
  { position }: ScoredSlot,
  { kind }: RivalSet,
  { entry, letters }: MeasuredRival,
): number {
  const quran = concordance();
  const [own, next] = [words[position], words[position + 1]];
  if (!own) return 0;
  if (letters === '') return next ? quran.likeness(next.word, own.place - 1, next.place + 1) : 0;
  if (entry === undefined) return 0;
  return quran.likeness(quran.wordOf(entry), own.place - 1, own.place + Number(kind === 'word'));
}

function editFeatures(transcript: Transcript, slot: ScoredSlot, { text }: RivalSet, rival: MeasuredRival): Features {
  const said = mergeSimilar(lettersOf(rival.sounds));
  const forms = text.map(({ sounds }) => mergeSimilar(lettersOf(sounds)));
  const written = forms.reduce((best, form) => (editDistance(form, said) < editDistance(best, said) ? form : best));
  const shortest = Math.min(said.length, written.length);
  let [start, end] = [0, 0];
  while (start < shortest && said[start] === written[start]) start++;
  while (start + end < shortest && said.at(-1 - end) === written.at(-1 - end)) end++;
  const [dropped, added] = [written.slice(start, written.length - end), said.slice(start, said.length - end)];
  const changed = [...dropped, ...added].sort().join('');
  const isConjunction = start === 0 && /^2?(f|w|fw)$/.test(changed);
  // A breath between ayahs can be too quick to count as a pause.
  const opensBreath = start === 0 && (slot.pausedBefore || startsAyah(transcript, slot.position));
  return {
    severalEdits: Number(editDistance(written, said) > 1 && !rival.isAffix),
    drops: Number(added === '' && !isConjunction),
    adds: Number(dropped === '' && !isConjunction),
    vowelLength: Number(/^[AIU]+$/.test(changed)),
    faintLetter: Number(/^2?[AIU]*h?$/.test(changed)),
    nearSound: Number(NEAR_SOUNDS.test(changed) && !rival.isAffix),
    lostOnset: Number(opensBreath && /^2?$/.test(added)),
    opensRecording: Number(start === 0 && slot.opensRecording && /^2?$/.test(added)),
    addsConjunction: Number(isConjunction && /^2?$/.test(dropped)),
    conjunction: Number(isConjunction),
    pronoun: Number(swapsPronoun(text[0]!.letters, rival.letters)),
    affix: Number(!!rival.isAffix),
    nonWord: Number(rival.entry === undefined && !rival.isAffix),
    startsBreath: Number(opensBreath && !isConjunction),
    endsBreath: Number(end === 0 && slot.pausedAfter),
    endsWord: Number(end === 0 && !rival.isAffix),
  };
}

/** What the calibration knows of a rival, from the first `networks` opinions. */
export function featuresOf(
  transcript: Transcript,
  slot: ScoredSlot,
  rivalSet: RivalSet,
  rival: MeasuredRival,
  networks: number,
): Features {
  const margins = rival.margins.slice(0, networks);
  const [first = 0, second = 0] = margins.map(compress);
  const [misfit = 0, secondMisfit = 0] = rival.scores.map((score) => compress(Math.max(0, -score)));
  const acoustic = {
    bias: 1,
    margin: first,
    largeMargin: Math.max(0, Math.min(...margins, 50) - LARGE_MARGIN) / LARGE_MARGIN,
    misfit,
    usualMisfit: compress(slot.usualMisfit),
    ...(networks > 1 && { secondMargin: second, leastMargin: Math.min(first, second), secondMisfit }),
    ...(rival.vowelMargin !== undefined && { vowelMargin: compress(rival.vowelMargin) }),
  };
  if (rival.changed) return acoustic;
  const quran = concordance();
  const lexical = {
    ...acoustic,
    likeness: Math.min(2, likenessOf(transcript, slot, rivalSet, rival) / 10),
    frequency: rival.entry === undefined ? 0 : Math.log10(1 + quran.count(quran.wordOf(rival.entry))),
  };
  if (rivalSet.kind === 'extra')
    return {
      ...lexical,
      alone: Number(slot.pausedBefore && slot.pausedAfter),
      sounds: Math.log(rival.sounds.length),
      confidence: slot.confidence,
    };
  // The shorter of the two, since a word that was left out takes no time either.
  const sounds = Math.min(rivalSet.text[0]!.sounds.length, rival.sounds.length);
  const edits = Math.max(1, editDistance(rivalSet.text[0]!.sounds, rival.sounds));
  return {
    ...lexical,
    marginPerEdit: compress(Math.min(...margins) / edits),
    shorter: Number(rival.sounds.length < rivalSet.text[0]!.sounds.length),
    hurried: Math.max(0, Math.log((UNHURRIED_SOUND_MS * sounds) / slot.durationMs)),
    unaligned: Number(slot.kind !== 'match'),
    ...(rival.letters === ''
      ? { noWord: 1, skipped: Number(!slot.said || rival.sounds !== '') }
      : editFeatures(transcript, slot, rivalSet, rival)),
  };
}
