export type { Evidence } from './evidence';
export type { OpenTakeOptions } from './finding/open-listener';
export { OpenTake } from './finding/open-take';
export { Take, type Live } from './take';
export * from './types';
export { grade } from './verdict';
