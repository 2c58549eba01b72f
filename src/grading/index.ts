export type { Evidence } from './evidence';
export { Take } from './take';
export * from './types';
export { grade } from './verdict';
