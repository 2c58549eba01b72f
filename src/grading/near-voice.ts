// People recite in classrooms and mosques. A voice further off is told from the reciter's by its level.
import type { Frame } from '../recognition';
import type { CalibratedSlot } from './evidence/passes';
import { BLANK, decibels, posteriorReader, type HeardFrame } from './posteriors';
import { startsAyah, type Transcript } from './transcript';

/** In decibels under the reciter: a sound that may be passed over, a word that may be another's, and a run that is. */
const FAINT_SOUND_DB = 11;
const FAINT_WORD_DB = 7;
const OTHER_VOICE_DB = 14;
/** A reciter's own voice can trail off for a word or two. */
const MIN_WORDS = 3;
const NEARBY_WORDS = 40;
/** A sound's level is the loudest within this many frames, since a consonant is faint by itself. */
const LEVEL_FRAMES = 3;
/** The share of the way that the reciter's level moves toward a louder sound, a softer one and a faint one. */
const ADAPTATION = { louder: 0.15, softer: 0.03, faint: 0.001 };

/** Follows the reciter's level, and flags the sounds that are well under it. */
export class LevelGate {
  private readonly read: ReturnType<typeof posteriorReader>;
  private readonly around: Frame[] = [];
  private reciterDb: number | undefined;

  constructor(vocabulary: string) {
    this.read = posteriorReader(vocabulary);
  }

  /** Gives each frame back `LEVEL_FRAMES` calls later. */
  pass(next: Frame): HeardFrame | undefined {
    const { around } = this;
    if (around.push(next) > 2 * LEVEL_FRAMES + 1) around.shift();
    const frame = around.at(-1 - LEVEL_FRAMES);
    if (!frame) return undefined;
    const { exact, merged } = this.read(frame.logProbs);
    const hasSound = exact[BLANK]! < 1;
    let faint = false;
    if (hasSound) {
      const level = decibels(Math.max(...around.map(({ power }) => power)));
      const under = (this.reciterDb ??= level) - level;
      faint = under >= FAINT_SOUND_DB;
      this.reciterDb -= under * ADAPTATION[under < 0 ? 'louder' : faint ? 'faint' : 'softer'];
    }
    return {
      exact,
      merged,
      sounded: hasSound && !faint,
      faint,
      power: frame.power,
      samples: frame.samples,
      vowels: frame.vowels,
    };
  }
}

/** The slots without those that someone further off said. It looks ahead too, since that voice may be heard first. */
export function withoutOtherVoices(transcript: Transcript, slots: CalibratedSlot[]): CalibratedSlot[] {
  const spoken = slots.filter(({ said }) => said);
  const loudest = spoken.reduce((most, { level }) => Math.max(most, level), -Infinity);
  const under = spoken.map(({ level }, i) => {
    if (loudest - level < FAINT_WORD_DB) return 0;
    const nearby = spoken.slice(Math.max(0, i - NEARBY_WORDS), i + NEARBY_WORDS).filter(({ kind }) => kind === 'match');
    const levels = Float32Array.from(nearby, (slot) => slot.level).sort();
    return (levels[levels.length >> 1] ?? level) - level;
  });
  const others = new Set<CalibratedSlot>();
  for (let from = 0, to = 0; from < spoken.length; from = ++to) {
    while (under[to]! >= FAINT_WORD_DB) to++;
    const run = spoken.slice(from, to);
    if (run.length === 0) continue;
    const isAyah = startsAyah(transcript, run[0]!.position) && startsAyah(transcript, run.at(-1)!.position + 1);
    const mean = under.slice(from, to).reduce((sum, each) => sum + each) / run.length;
    // A reciter's own voice fades. Another's is faint from its first word.
    const isSudden = under[from]! - (under[from - 1] ?? 0) >= FAINT_WORD_DB;
    const isOther = isSudden && mean >= OTHER_VOICE_DB && (run.length >= MIN_WORDS || isAyah);
    for (const slot of run) if (isOther || slot.kind === 'insertion') others.add(slot);
  }
  return slots.filter((slot) => !others.has(slot));
}
