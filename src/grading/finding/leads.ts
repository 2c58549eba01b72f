import type { SoundText } from './sound-text';

const SEED_SOUNDS = 5;
/** A run of sounds that is commoner than this points nowhere. */
const MAX_OCCURRENCES = 300;
/** Shifts this near each other are one lead, with a few sounds added or dropped on the way. */
const DRIFT = 6;
/** Beyond these, a lead is forgotten once this many sounds have added nothing to it. */
const KEPT_LEADS = 120;
const PATIENCE_SOUNDS = 25;

/** A stretch of the text that shares runs of sounds with the take. A shift is a place in the text less a sound's number. */
export interface Lead {
  weight: number;
  firstSound: number;
  lastSound: number;
  leastShift: number;
  mostShift: number;
  shift: number;
}

/** The quick first step of finding: which few stretches of the text are worth aligning with the take. */
export class Leads {
  private readonly text: SoundText;
  private readonly byShift = new Map<number, Lead>();
  private recent = '';
  private latest = 0;

  constructor(text: SoundText) {
    this.text = text;
  }

  hear(sound: string, number: number): void {
    this.latest = number;
    this.recent = (this.recent + sound).slice(-SEED_SOUNDS);
    if (this.recent.length < SEED_SOUNDS) return;
    const firstSound = number - SEED_SOUNDS + 1;
    const places = this.text.occurrences(this.recent, MAX_OCCURRENCES);
    const rarity = Math.log(this.text.sounds.length / places.length);
    for (const place of places) {
      const shift = place - firstSound;
      const lead = this.takeNear(shift) ?? {
        weight: 0,
        firstSound,
        lastSound: -Infinity,
        leastShift: shift,
        mostShift: shift,
        shift,
      };
      // Runs that overlap count only for what they add.
      lead.weight += rarity * Math.min(1, (number - lead.lastSound) / SEED_SOUNDS);
      lead.lastSound = number;
      lead.leastShift = Math.min(lead.leastShift, shift);
      lead.mostShift = Math.max(lead.mostShift, shift);
      lead.shift = shift;
      this.byShift.set(Math.floor(shift / DRIFT), lead);
    }
  }

  /** The weightiest first. Leads that ended before the sound numbered `oldest` are forgotten. */
  ranked(oldest: number): Lead[] {
    const kept: Lead[] = [];
    for (const [key, lead] of [...this.byShift].sort((a, b) => b[1].weight - a[1].weight)) {
      const isStale = kept.length >= KEPT_LEADS && this.latest - lead.lastSound > PATIENCE_SOUNDS;
      if (isStale || lead.lastSound < oldest) this.byShift.delete(key);
      else kept.push(lead);
    }
    return kept;
  }

  private takeNear(shift: number): Lead | undefined {
    const middle = Math.floor(shift / DRIFT);
    for (let key = middle - 1; key <= middle + 1; key++) {
      const lead = this.byShift.get(key);
      if (!lead || Math.abs(lead.shift - shift) > DRIFT) continue;
      this.byShift.delete(key);
      return lead;
    }
    return undefined;
  }
}
