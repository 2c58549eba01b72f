import { z } from 'zod';
import { Failure } from '../platform/failure';

export const MODEL_KINDS = ['words', 'endings'] as const;
export type ModelKind = (typeof MODEL_KINDS)[number];

const modelEntry = z.object({
  version: z.string().min(1),
  url: z.string().min(1),
  sizeBytes: z.number().int().positive(),
  sha256: z
    .string()
    .regex(/^[0-9a-f]{64}$/i)
    .toLowerCase(),
});
const manifest = z.object({ words: modelEntry, endings: modelEntry.optional() });

export type ModelEntry = z.infer<typeof modelEntry>;
export type Manifest = z.infer<typeof manifest>;

export function parseManifest(json: unknown): Manifest {
  const parsed = manifest.safeParse(json);
  if (!parsed.success) {
    throw new Failure('server', `The model manifest is not valid:\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}
