import * as z from 'zod/mini';
import { Failure } from '../platform/failure';

export const MODEL_KINDS = ['words', 'endings'] as const;
export type ModelKind = (typeof MODEL_KINDS)[number];

export const fileEntry = z.object({
  version: z.string().check(z.minLength(1)),
  url: z.string().check(z.minLength(1)),
  sizeBytes: z.int().check(z.positive()),
  sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/i), z.toLowerCase()),
});
const manifest = z.object({ words: fileEntry, endings: z.optional(fileEntry) });

/** A file that a manifest offers. */
export type FileEntry = z.infer<typeof fileEntry>;
export type ModelEntry = FileEntry;
export type Manifest = z.infer<typeof manifest>;

export function parseManifest(json: unknown): Manifest {
  const parsed = manifest.safeParse(json);
  if (!parsed.success) {
    throw new Failure('server', `The model manifest is not valid:\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}
