import { COSTS } from './costs';
import type { Doubt } from './evidence';
import type { Finding } from './examiner';
import { textChance } from './relisten';

/** A finding with its rivals weighed. It never changes. */
export interface Judged extends Omit<Finding, 'rivals'> {
  /** With each one's number in the concordance, if it is a word of the Quran. */
  doubts: (Doubt & { word?: number })[];
}

/** A word that fits worse than this is noise, and does not show that anyone spoke. */
const AUDIBLE = 0.04;
/** Nothing is judged until this many words show how clear the take is. */
const FIRST_WORDS = 8;
const RECENT_WORDS = 40;
const FEWEST_TO_STRAY = 5;
const ASTRAY_TRUST = 1.5;

/**
 * Decides how far the audio counts against the text: the murkier the last words were, the more the reciter gets the
 * benefit of the doubt. It looks only back, so that a mark shown during a take is the mark that it ends with.
 */
export class Caution {
  wordsHeard = 0;
  private words = 0;
  private confidence = 0;
  private readonly recent: Finding[] = [];
  private readonly waiting: Finding[] = [];
  private readonly onJudged: (judged: Judged) => void;

  constructor(onJudged: (judged: Judged) => void) {
    this.onJudged = onJudged;
  }

  /** Of the whole take, from 0 to 1. */
  get clarity(): number {
    return Math.round((100 * this.confidence) / (this.words || 1)) / 100;
  }

  add(findings: Finding[]): void {
    for (const finding of findings) {
      this.waiting.push(finding);
      if (finding.kind === 'skipped' || finding.kind === 'aside') continue;
      this.words++;
      this.confidence += finding.confidence;
      if (finding.confidence >= AUDIBLE) this.wordsHeard++;
      if (this.recent.push(finding) > RECENT_WORDS) this.recent.shift();
    }
    if (this.words >= FIRST_WORDS) this.judgeWaiting();
  }

  judgeWaiting(): void {
    const trust = this.trust();
    for (const { rivals, ...finding } of this.waiting.splice(0)) {
      const doubts = rivals.map(({ weighings, ...said }) => ({
        ...said,
        textChance: textChance(weighings, trust),
      }));
      this.onJudged({ ...finding, doubts });
    }
  }

  private trust(): number {
    const { recent } = this;
    // Where little of the text is found, there is no reason to expect the rest of it.
    const followed = recent.filter(({ kind }) => kind === 'text').length;
    if (recent.length >= FEWEST_TO_STRAY && followed < recent.length / 3) return ASTRAY_TRUST;
    const clarity = recent.reduce((sum, { confidence }) => sum + confidence, 0) / (recent.length || 1);
    const clearness = Math.max(0, Math.min(1, (clarity - COSTS.murky) / (COSTS.clear - COSTS.murky)));
    return COSTS.leastTrust + (1 - COSTS.leastTrust) * clearness;
  }
}
