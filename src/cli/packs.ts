import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { readMushafPack } from '../media/pack-file';
import { InputError } from '../node/errors';
import { CATALOGUE } from '../packs/catalogue';
import { PackFolder } from '../packs/pack-folder';
import { MADINAH, type Mushaf } from '../quran';
import { UpstreamError } from '../server/upstream';
import { printError } from './terminal';

export interface PackOptions {
  packUpstream: string;
  cache?: string;
}

/** Sources are checked against their checksums, so all upstreams can share one cache. */
export const cachedPacks = ({ cache = cacheRoot(), packUpstream }: PackOptions) =>
  new PackFolder(join(cache, 'packs'), packUpstream);

export const cacheRoot = (): string => join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'hifz');

/** Gives how many packs the folder now holds. If none can be fetched, as with no connection, the command still succeeds. */
export async function fillPacks(folder: string, { packUpstream }: PackOptions): Promise<string> {
  const { packs, faults } = await new PackFolder(join(folder, 'packs'), packUpstream).fill();
  for (const { message, cause } of faults) {
    printError(message);
    if (packs.length > 0 || !(cause instanceof UpstreamError)) process.exitCode = 1;
  }
  return `${packs.length} of ${CATALOGUE.length} packs`;
}

/** Built into the cache the first time that it is asked for. */
export async function mushafNamed(typed: string, options: PackOptions): Promise<{ mushaf: Mushaf; font?: Uint8Array }> {
  const id = typed.trim().toLowerCase();
  if (id === MADINAH.id) return { mushaf: MADINAH };
  const recipes = CATALOGUE.filter(({ kind }) => kind === 'mushaf');
  const recipe = recipes.find((each) => each.id === id);
  if (!recipe) {
    const ids = [MADINAH, ...recipes].map((each) => each.id).join(', ');
    throw new InputError(`There is no mushaf ${JSON.stringify(typed)}. The mushafs are ${ids}.`);
  }
  const folder = cachedPacks(options);
  const { packs, faults } = await folder.fill([recipe]);
  const entry = packs.find((each) => each.id === id);
  if (!entry) throw new InputError(faults[0]?.message);
  const { basmalaCounted, font } = readMushafPack(await readFile(folder.fileOf(entry)));
  return { mushaf: basmalaCounted, font: font?.bytes };
}
