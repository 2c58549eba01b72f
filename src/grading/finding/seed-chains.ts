import type { SoundText } from './sound-text';

const SEED_SOUNDS = 5;
/** A seed that occurs more often than this in the text is ignored. */
const MAX_OCCURRENCES = 300;
/** Seeds whose shifts differ by at most this join one chain, which allows for a few added or dropped sounds. */
const MAX_SHIFT_GAP = 6;
/** The best chains are always kept. Any other is dropped once `MAX_IDLE_SOUNDS` sounds have added nothing to it. */
const KEPT_CHAINS = 120;
const MAX_IDLE_SOUNDS = 25;

/**
 * Seeds (short exact matches) that lie in line in the text and the take. A shift is a place in the text less a place in
 * the take.
 */
export interface SeedChain {
  weight: number;
  firstSound: number;
  lastSound: number;
  leastShift: number;
  mostShift: number;
  shift: number;
}

/**
 * The seeding step of a seed-and-extend search: finds the few stretches of text that are worth aligning with the take.
 */
export class SeedChains {
  private readonly text: SoundText;
  private readonly byShift = new Map<number, SeedChain>();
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
      const chain = this.takeNear(shift) ?? {
        weight: 0,
        firstSound,
        lastSound: -Infinity,
        leastShift: shift,
        mostShift: shift,
        shift,
      };
      // Runs that overlap count only for what they add.
      chain.weight += rarity * Math.min(1, (number - chain.lastSound) / SEED_SOUNDS);
      chain.lastSound = number;
      chain.leastShift = Math.min(chain.leastShift, shift);
      chain.mostShift = Math.max(chain.mostShift, shift);
      chain.shift = shift;
      this.byShift.set(Math.floor(shift / MAX_SHIFT_GAP), chain);
    }
  }

  /** By weight, the highest first. Chains that ended before the sound numbered `oldest` are dropped. */
  ranked(oldest: number): SeedChain[] {
    const kept: SeedChain[] = [];
    for (const [key, chain] of [...this.byShift].sort((a, b) => b[1].weight - a[1].weight)) {
      const isStale = kept.length >= KEPT_CHAINS && this.latest - chain.lastSound > MAX_IDLE_SOUNDS;
      if (isStale || chain.lastSound < oldest) this.byShift.delete(key);
      else kept.push(chain);
    }
    return kept;
  }

  private takeNear(shift: number): SeedChain | undefined {
    const middle = Math.floor(shift / MAX_SHIFT_GAP);
    for (let key = middle - 1; key <= middle + 1; key++) {
      const chain = this.byShift.get(key);
      if (!chain || Math.abs(chain.shift - shift) > MAX_SHIFT_GAP) continue;
      this.byShift.delete(key);
      return chain;
    }
    return undefined;
  }
}
