export { shiftEvidence, type Evidence } from './evidence';
export type { OpenTakeOptions } from './finding/open-listener';
export { OpenTake } from './finding/open-take';
export { groupMistakes } from './mistakes';
export { Take, type Live } from './take';
export * from './types';
export { grade } from './verdict';
