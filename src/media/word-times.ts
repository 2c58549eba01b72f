import * as z from 'zod/mini';
import { Failure } from '../platform/failure';

const milliseconds = z.int().check(z.nonnegative());
const wordTimes = z.object({
  durationMs: milliseconds,
  /** `[startMs, endMs]` for each word of the ayah, in order, or null for a word that could not be placed. */
  words: z.array(z.nullable(z.tuple([milliseconds, milliseconds]))),
});

/** Where each word of an ayah lies in its reference recording. */
export type WordTimes = z.infer<typeof wordTimes>;

export function parseWordTimes(json: unknown): WordTimes {
  const parsed = wordTimes.safeParse(json);
  if (!parsed.success) throw new Failure('server', `The word times are not valid:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
