import type { Mark } from '../../grading/types';
import { i18n } from '../../i18n';
import { Emitter } from '../../platform/emitter';
import { wordKey, wordOfKey, wordText, type WordRef } from '../../quran';
import type { LiveLooks, Look } from '../mushaf/looks';

type Faults = Pick<Look, 'mark' | 'label' | 'extraBefore' | 'extraAfter'>;

const spoken = (mark: 'wrong' | 'missed' | 'extra' | 'prompted', word: string): string =>
  i18n.t('marks.spoken', { mark: i18n.t(`marks.${mark}`), word });

function faultsByWord(mistakes: readonly Mark[]): Map<number, Faults> {
  const faults = new Map<number, Faults>();
  const added = new Map<number, (string | null)[]>();
  for (const mark of mistakes) {
    const key = wordKey({ ...mark, wordIndex: Math.max(1, mark.wordIndex) });
    const here = faults.get(key) ?? {};
    faults.set(key, here);
    if (mark.type === 'extra') {
      const words = [...(added.get(wordKey(mark)) ?? []), mark.heard];
      added.set(wordKey(mark), words);
      here[mark.wordIndex === 0 ? 'extraBefore' : 'extraAfter'] = {
        count: words.length,
        label: spoken('extra', words.join(' ')),
      };
    } else if (mark.type !== 'ok') {
      here.mark = mark.type;
      here.label = spoken(mark.type, wordText(mark));
    }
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
      const passed = this.heard.has(key);
      this.looks.set(key, {
        passed,
        ...(this.reveal && (passed || this.faults.has(key)) && { hidden: false }),
        ...(this.prompted.has(key) && {
          hidden: false,
          mark: 'prompted',
          prompted: true,
          label: spoken('prompted', wordText(wordOfKey(key))),
        }),
        ...this.faults.get(key),
      });
    }
    this.changes.emit();
  }
}
