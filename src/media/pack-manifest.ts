import * as z from 'zod/mini';
import { Failure } from '../platform/failure';
import { fileEntry } from './manifest';

const PACK_KINDS = ['mushaf', 'translation'] as const;
export type PackKind = (typeof PACK_KINDS)[number];

/** It is part of a file's name. */
const PackId = z.string().check(z.regex(/^[a-z0-9][a-z0-9-]{0,63}$/));

/** By language code. English stands in for a language that is left out. */
const Wording = z.catchall(z.object({ en: z.string() }), z.string());
export type Wording = z.infer<typeof Wording>;

const packEntry = z.extend(fileEntry, {
  id: PackId,
  kind: z.enum(PACK_KINDS),
  name: Wording,
  detail: Wording,
  credit: z.string(),
  terms: Wording,
});
export type PackEntry = z.infer<typeof packEntry>;

const manifest = z.object({ packs: z.array(z.unknown()) });

/** Leaves out an entry that it does not understand, so that a later server can offer other kinds of pack. */
export function parsePackManifest(json: unknown): PackEntry[] {
  const parsed = manifest.safeParse(json);
  if (!parsed.success) throw new Failure('server', `The pack manifest is not valid:\n${z.prettifyError(parsed.error)}`);
  return parsed.data.packs.flatMap((entry) => packEntry.safeParse(entry).data ?? []);
}
