import type { Look } from './looks';

/** What must be seen first, where only one of two looks can be drawn. */
const URGENT: (keyof Look)[] = [
  'selected',
  'mark',
  'prompted',
  'endingWrong',
  'heat',
  'label',
  'playing',
  'highlighted',
];

/** The look for two words that a mushaf writes as one, and which of the two it comes from. */
export function joinedLook(first: Look, second: Look): { look: Look; isSecond: boolean } {
  const deciding = URGENT.find((name) => !first[name] !== !second[name]);
  const isSecond = deciding !== undefined && !!second[deciding];
  const shown = isSecond ? second : first;
  const look = {
    ...shown,
    // Uncovering the first word must not give the second away.
    hidden: deciding ? shown.hidden : first.hidden || second.hidden,
    extraAfter: second.extraAfter ?? first.extraAfter,
  };
  return { look, isSecond };
}
