// docs/backup-format.md describes the file.
import * as z from 'zod/mini';
import { MAX_NAME_LENGTH, MAX_PROFILES, tidyName } from '../household/profile';

export const MANIFEST = 'hifz-backup.json';
export const FORMAT_VERSION = 1;

/** An id becomes part of a file's name. */
export const Id = z.string().check(z.regex(/^[\w-]{1,64}$/));
const Count = z.int().check(z.nonnegative());
/** In milliseconds, and within what a tar header can hold. */
export const Time = Count.check(z.maximum(8e12));
const Version = z.int().check(z.positive());

/** The part of the manifest that every later format will keep. */
export const Versions = z.object({ version: Version, schemaVersion: Version });

const Name = z.string().check(z.refine((name) => name === tidyName(name) && [...name].length <= MAX_NAME_LENGTH));

export const Manifest = z
  .extend(Versions, {
    createdAt: Time,
    currentId: Id,
    profiles: z.array(z.object({ id: Id, name: Name, recitations: Count })).check(z.maxLength(MAX_PROFILES)),
  })
  .check(
    z.refine(({ profiles, currentId }) => {
      const ids = new Set(profiles.map(({ id }) => id));
      return ids.size === profiles.length && ids.has(currentId);
    }),
  );
export type Manifest = z.infer<typeof Manifest>;

/** Profiles and parts are numbered from 1. */
export const rowsEntry = (profile: number, table: string, part: number) => `profiles/${profile}/${table}-${part}.json`;
export const ROWS_ENTRY = /^profiles\/(\d+)\/(\w+)-\d+\.json$/;
export const RECORDING_ENTRY = /^recordings\/[\w-]{1,64}\.wav$/;
