export type { Evidence } from './evidence';
export { Take, type Live } from './take';
export * from './types';
export { grade } from './verdict';
