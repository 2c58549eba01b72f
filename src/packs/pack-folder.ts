import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parsePackManifest, type PackEntry } from '../media/pack-manifest';
import { messageOf } from '../node/errors';
import { publish } from '../server/files';
import { CATALOGUE, type Recipe } from './catalogue';
import { fetchSource, sha256Of, type Source } from './sources';
import { zipPack } from './zip';

export interface Filled {
  /** Every pack that the folder now holds. */
  packs: PackEntry[];
  /** One for each pack that could not be built. */
  faults: { message: string; cause: unknown }[];
}

const MANIFEST = 'manifest.json';

/** A folder of built packs and their manifest, as a static host would serve it. */
export class PackFolder {
  constructor(
    readonly folder: string,
    private readonly upstream: string,
  ) {}

  fileOf({ url }: PackEntry): string {
    return join(this.folder, basename(url));
  }

  /** Builds those of the wanted packs that it lacks. One that fails stops no other. */
  async fill(wanted: readonly Recipe[] = CATALOGUE): Promise<Filled> {
    const held = new Map((await this.intactPacks()).map((entry) => [entry.id, entry]));
    const fetched = new Map<Source, Promise<Buffer>>();
    const read = (source: Source) => {
      if (!fetched.has(source)) fetched.set(source, fetchSource(this.upstream, source));
      return fetched.get(source)!;
    };
    const lacking = wanted.filter(({ id, version }) => held.get(id)?.version !== version);
    const faults = await Promise.all(
      lacking.map((recipe) =>
        this.build(recipe, read).then(
          (entry) => void held.set(entry.id, entry),
          (cause: unknown) => ({ message: `The pack ${recipe.id} was not built. ${messageOf(cause)}`, cause }),
        ),
      ),
    );
    const packs = CATALOGUE.flatMap(({ id }) => held.get(id) ?? []);
    // It goes last, so that a folder being served never names a pack that is not there.
    if (lacking.length > 0) await publish(join(this.folder, MANIFEST), `${JSON.stringify({ packs }, null, 2)}\n`);
    return { packs, faults: faults.filter((fault) => fault !== undefined) };
  }

  private async build(recipe: Recipe, read: (source: Source) => Promise<Buffer>): Promise<PackEntry> {
    const { id, kind, version, name, detail, credit, terms } = recipe;
    const [files, ...licences] = await Promise.all([recipe.build(read), ...recipe.licences.map(read)]);
    const bytes = zipPack({ ...files, 'NOTICE.txt': [credit, terms.en, ...licences.map((text) => `\n${text}`)] });
    const sha256 = sha256Of(bytes);
    const url = `${id}-${sha256.slice(0, 12)}.zip`;
    const entry = { version, url, sizeBytes: bytes.length, sha256, id, kind, name, detail, credit, terms };
    await publish(this.fileOf(entry), bytes);
    return entry;
  }

  /** A manifest or a pack that is missing or damaged is simply built again. */
  private async intactPacks(): Promise<PackEntry[]> {
    const listed = await readFile(join(this.folder, MANIFEST), 'utf8')
      .then((json) => parsePackManifest(JSON.parse(json)))
      .catch(() => []);
    const hashes = await Promise.all(listed.map((entry) => readFile(this.fileOf(entry)).then(sha256Of, () => null)));
    return listed.filter(({ sha256 }, index) => sha256 === hashes[index]);
  }
}
