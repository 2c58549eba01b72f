export { shiftEvidence, withoutExtrasAfter, type Evidence } from './evidence/evidence';
export type { StoredEvidence } from './evidence/first-format';
export { OpenTake } from './finding/open-take';
export { groupMistakes } from './verdict/mistakes';
export { Take } from './take';
export * from './types';
export { grade } from './verdict/verdict';
