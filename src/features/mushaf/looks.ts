import type { LineItem, WordKey } from '../../quran';

export type MarkLook = 'wrong' | 'missed' | 'unsure' | 'corrected' | 'prompted';

export const HOTTEST = 3;

/** How a screen wants one word, or one ayah number, drawn. */
export interface Look {
  /** Outside the passage. */
  dimmed?: boolean;
  hidden?: boolean;
  /** The reciter has been past it. This shows only while it is hidden. */
  passed?: boolean;
  /** From 1 to HOTTEST. */
  heat?: number;
  highlighted?: boolean;
  /** The word now sounding, within what is highlighted. */
  playing?: boolean;
  bookmarked?: boolean;
  selected?: boolean;
  mark?: MarkLook;
  /** Its ending, or another of its short vowels, was wrong. */
  endingWrong?: boolean;
  /** Framed in gold, whatever its mark. */
  prompted?: boolean;
  /** For a screen reader, where it differs from the word itself. */
  label?: string;
  /** A word is drawn again only when its look changes, so these should be the same functions each time. */
  onPress?: (item: LineItem) => void;
  onLongPress?: (item: LineItem) => void;
  /** A press on a hidden word. */
  onUncover?: (item: LineItem) => void;
  extraBefore?: ExtraLook;
  extraAfter?: ExtraLook;
}

export interface ExtraLook {
  count: number;
  label: string;
  /** The user said that nothing was added here. */
  dismissed?: boolean;
  selected?: boolean;
  onPress?: () => void;
}

export type LookOf = (item: LineItem) => Look;

/** Changes laid over a page's looks, for when they come too often to redraw the page. */
export interface LiveLooks {
  subscribe(onChange: () => void): () => void;
  /** Returns the same object until the word's look changes. */
  lookAt(key: WordKey): Look | undefined;
}

/** A `subscribe` that does nothing, for a page with no live looks. */
export const neverChanges = () => () => undefined;
