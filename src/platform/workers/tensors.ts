import type { Tensor } from '../../recognition/session';

export type Tensors = Record<string, Tensor>;

/** What to hand over to the other thread, so that nothing is copied. */
export function buffersOf(tensors: Tensors): ArrayBuffer[] {
  return [...new Set(Object.values(tensors).map(({ data }) => data.buffer as ArrayBuffer))];
}
