import { createReadStream } from 'node:fs';
import { basename, join } from 'node:path';
import { DEFAULT_RECITER, RECITER_IDS, type ReciterId } from '../media/reciters';
import { BUNDLED_MODELS, readManifest, verifiedModelFile } from '../node/model';
import { parsePassage, passageAyahs, SURAHS, wholeSurah } from '../quran';
import { keepFreeOfDrafts, publish } from '../server/files';
import { upstreamOf, type UpstreamOptions } from '../server/reciter-upstreams';
import { ReferenceAudio } from '../server/reference-audio';
import { fillAudio } from './media-audio';
import { fillPacks, type PackOptions } from './packs';

/** The manifest goes last, so that a folder being served never names a model that is not there. */
async function copyModels(from: string, to: string): Promise<void> {
  const manifest = await readManifest(from);
  for (const entry of Object.values(manifest)) {
    const file = await verifiedModelFile(from, entry);
    entry.url = encodeURIComponent(basename(file));
    await publish(join(to, basename(file)), createReadStream(file));
  }
  await publish(join(to, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

interface MediaOptions extends UpstreamOptions, PackOptions {
  reciter?: ReciterId[];
  audio: boolean;
  models?: string;
}

export async function media(folder: string, typed: string[], options: MediaOptions) {
  const { models: modelsFolder = BUNDLED_MODELS } = options;
  const passages =
    typed.length > 0
      ? typed.map((text) => parsePassage(text, Infinity))
      : SURAHS.map(({ number }) => wholeSurah(number));
  const ayahs = passages.flatMap(passageAyahs);
  await keepFreeOfDrafts(folder);
  await copyModels(modelsFolder, join(folder, 'models'));
  const packs = await fillPacks(folder, options);
  if (!options.audio) return console.log(`${folder} holds the models and ${packs}.`);

  const reciters =
    options.reciter ?? RECITER_IDS.filter((id) => id === DEFAULT_RECITER || options.reciterUpstream?.[id]);
  const counts: string[] = [];
  for (const reciter of reciters) {
    const audio = new ReferenceAudio({ folder, reciter, upstream: upstreamOf(reciter, options), modelsFolder });
    const done = await fillAudio(audio, ayahs);
    counts.push(`${done.ayahs} of ${ayahs.length} ayahs and their ${done.clips} word clips by ${reciter}`);
  }
  console.log(`${folder} holds the models, ${counts.join('; ')}, and ${packs}.`);
}
