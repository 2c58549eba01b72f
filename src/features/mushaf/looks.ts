import type { LineItem } from '../../quran';

export type MarkLook = 'wrong' | 'missed' | 'corrected';

/** How a screen wants one word, or one ayah number, drawn. */
export interface Look {
  /** Outside the passage. */
  dimmed?: boolean;
  hidden?: boolean;
  highlighted?: boolean;
  selected?: boolean;
  mark?: MarkLook;
  endingWrong?: boolean;
  /** For a screen reader, where it differs from the word itself. */
  label?: string;
  /** A word is drawn again only when its look changes, so these should be the same functions each time. */
  onPress?: (item: LineItem) => void;
  onLongPress?: (item: LineItem) => void;
  extraBefore?: ExtraLook;
  extraAfter?: ExtraLook;
}

export interface ExtraLook {
  count: number;
  label: string;
  /** The user said that nothing was added here. */
  dismissed: boolean;
  selected: boolean;
  onPress: () => void;
}

export type LookOf = (item: LineItem) => Look;
