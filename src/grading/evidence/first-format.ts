import type { WordRef } from '../../quran';
import { wasSaid, type Evidence, type RivalEvidence, type RivalKind, type Span } from './evidence';

type Doubt = Pick<RivalEvidence, 'letters' | 'spelling' | 'textChance'>;

/** Evidence as the first release stored it. */
export interface FirstEvidence extends Pick<
  Evidence,
  'passage' | 'wordsHeard' | 'clarity' | 'wordsBeforeStart' | 'drifts'
> {
  version: 1;
  words: (WordRef & { span: Span | null; doubts?: Doubt[]; earlierDoubts?: Doubt[]; endingChance?: number })[];
  extras: (WordRef & Doubt & { span: Span })[];
}

export type StoredEvidence = Evidence | FirstEvidence;

/** The first format's probability of an ending was not calibrated, and was underlined below this. */
const ENDING_ACCEPTED = 0.15;

const asRivals = (kind: RivalKind, doubts: Doubt[] = []): RivalEvidence[] =>
  doubts.filter(wasSaid).map((doubt) => ({ ...doubt, kind, margins: [] }));

/** In the present format, with exactly the marks that it had: no word is unsure, and none is out of order. */
export function upgraded(stored: StoredEvidence): Evidence {
  if (stored.version === 2) return stored;
  const words = stored.words.map((word) => {
    const { doubts, earlierDoubts, endingChance: textChance = 1 } = word;
    const ending = textChance < ENDING_ACCEPTED ? [{ letters: '', spelling: '', textChance }] : undefined;
    if (!doubts && !earlierDoubts && !ending) return word;
    const rivals = [...asRivals('word', doubts).slice(0, 1), ...asRivals('ending', ending)];
    return { ...word, rivals, earlierRivals: asRivals('word', earlierDoubts) };
  });
  const extras = stored.extras.map((extra) => ({ ...extra, kind: 'extra' as const, margins: [] }));
  return {
    ...stored,
    version: 2,
    model: null,
    grader: 1,
    wordsAround: 0,
    wordsMatched: words.length,
    words,
    extras,
    runs: [],
  };
}
