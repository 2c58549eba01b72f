import { indexOfAyah, type AyahRef, type WordPosition } from '../../quran';
import type { Slot } from '../align/slots';
import { isGraded, type Transcript } from '../transcript';

/** A match with less confidence is ignored, since the aligner can take almost any sound for the next word. */
const MIN_CONFIDENCE = 0.2;
/** A skip of more ayahs than this counts as the start of another passage, not as a mistake. */
const MAX_SKIPPED = { withinSurah: 3, betweenSurahs: 1 };

/** Tracks whether a take with no passage is still following on in the text. */
export class Continuity {
  /** How many words have come since the last one that followed on. That one ended at `lastFrame`. */
  strayWords = 0;
  lastFrame = 0;
  private readonly transcript: Transcript;
  private expected: WordPosition;
  private furthest: WordPosition;

  constructor(transcript: Transcript) {
    this.transcript = transcript;
    this.expected = this.furthest = transcript.start;
  }

  /** Whether going on at an ayah would be taking up another passage. */
  leaves(ayah: AyahRef): boolean {
    const reached = this.transcript.words[this.furthest]!;
    const skipped = indexOfAyah(ayah) - indexOfAyah(reached) - 1;
    if (ayah.surah === reached.surah) return skipped > MAX_SKIPPED.withinSurah;
    return ayah.surah < reached.surah || skipped > MAX_SKIPPED.betweenSurahs;
  }

  /** Returns whether it follows on. */
  add({ kind, position, confidence, lastFrame }: Slot): boolean {
    // A word that is left out does not break the run that it is in.
    if (kind === 'deletion' && position === this.expected && this.strayWords === 0) this.expected++;
    if (kind === 'aside' || kind === 'deletion') return false;
    const followsOn =
      kind === 'match' &&
      confidence >= MIN_CONFIDENCE &&
      position === this.expected &&
      isGraded(this.transcript, position) &&
      !this.leaves(this.transcript.words[position]!);
    if (kind !== 'insertion') this.expected = position + 1;
    this.strayWords = followsOn ? 0 : this.strayWords + 1;
    if (followsOn) [this.lastFrame, this.furthest] = [lastFrame, Math.max(this.furthest, position)];
    return followsOn;
  }
}
