import type { Mark } from '../../grading/types';
import { Emitter } from '../../platform/emitter';
import { wordKey, type WordRef } from '../../quran';
import type { LiveLooks, Look, MarkLook } from '../mushaf/looks';

interface Faults {
  mark?: MarkLook;
  extrasBefore?: number;
  extrasAfter?: number;
}

function faultsByWord(mistakes: readonly Mark[]): Map<number, Faults> {
  const faults = new Map<number, Faults>();
  for (const mark of mistakes) {
    const key = wordKey({ ...mark, wordIndex: Math.max(1, mark.wordIndex) });
    const here = faults.get(key) ?? {};
    const side = mark.wordIndex === 0 ? 'extrasBefore' : 'extrasAfter';
    if (mark.type === 'extra') here[side] = (here[side] ?? 0) + 1;
    else if (mark.type !== 'ok') here.mark = mark.type;
    faults.set(key, here);
  }
  return faults;
}

/** The page during one take. Each word watches its own look, so a chunk of audio redraws only what it changed. */
export class LivePage implements LiveLooks {
  private readonly changes = new Emitter();
  private readonly heard = new Set<number>();
  private readonly prompted = new Set<number>();
  private readonly looks = new Map<number, Look>();
  private faults = new Map<number, Faults>();
  readonly subscribe = this.changes.subscribe;
  /** The word to keep in view. */
  focus: WordRef;
  /** The last word has been reached. */
  ended = false;

  constructor(
    first: WordRef,
    private readonly reveal: boolean,
  ) {
    this.focus = first;
  }

  lookAt(key: number): Look | undefined {
    return this.looks.get(key);
  }

  advance(heard: readonly WordRef[], next: WordRef | null): void {
    const focus = next ?? heard.at(-1) ?? this.focus;
    const moved = wordKey(focus) !== wordKey(this.focus);
    if (heard.length === 0 && !moved && this.ended === !next) return;
    if (moved) this.focus = focus;
    this.ended = !next;
    const keys = heard.map(wordKey);
    for (const key of keys) this.heard.add(key);
    this.redraw(keys);
  }

  /** A page that is kept hidden shows no marks either. */
  mark(mistakes: readonly Mark[]): void {
    if (!this.reveal) return;
    const before = this.faults;
    this.faults = faultsByWord(mistakes);
    const changed = (key: number) => JSON.stringify(before.get(key)) !== JSON.stringify(this.faults.get(key));
    this.redraw([...before.keys(), ...this.faults.keys()].filter(changed));
  }

  prompt(word: WordRef): void {
    this.prompted.add(wordKey(word));
    this.redraw([wordKey(word)]);
  }

  isPrompted(word: WordRef): boolean {
    return this.prompted.has(wordKey(word));
  }

  private redraw(keys: number[]): void {
    for (const key of keys) {
      const { mark, extrasBefore, extrasAfter } = this.faults.get(key) ?? {};
      const prompted = this.prompted.has(key);
      const passed = this.heard.has(key);
      this.looks.set(key, {
        ...((prompted || (this.reveal && (passed || this.faults.has(key)))) && { hidden: false }),
        passed,
        mark: mark ?? (prompted ? 'prompted' : undefined),
        extraBefore: extrasBefore ? { count: extrasBefore } : undefined,
        extraAfter: extrasAfter ? { count: extrasAfter } : undefined,
      });
    }
    this.changes.emit();
  }
}
