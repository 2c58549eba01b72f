import { createReadStream } from 'node:fs';
import { basename, join } from 'node:path';
import { InputError } from '../node/errors';
import { BUNDLED_MODELS, readManifest, verifiedModelFile } from '../node/model';
import { ayahWords, parsePassage, passageAyahs, SURAHS, wholeSurah } from '../quran';
import { publish } from '../server/files';
import { ReferenceAudio } from '../server/reference-audio';
import { UpstreamError } from '../server/upstream';
import { printError, progressBar } from './terminal';

/** This many in a row mean that the host is down, not that a file is missing. */
const MAX_FAILURES_IN_A_ROW = 5;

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

interface MediaOptions {
  upstream: string;
  audio: boolean;
  models?: string;
}

export async function media(folder: string, typed: string[], options: MediaOptions) {
  const { upstream, models: modelsFolder = BUNDLED_MODELS } = options;
  const passages =
    typed.length > 0
      ? typed.map((text) => parsePassage(text, Infinity))
      : SURAHS.map(({ number }) => wholeSurah(number));
  const ayahs = passages.flatMap(passageAyahs);
  const audio = new ReferenceAudio({ folder, upstream, modelsFolder });
  await copyModels(modelsFolder, join(folder, 'models'));
  if (!options.audio) return console.log(`${folder} holds the models.`);

  const bar = progressBar('Fetching and cutting');
  const fault = (message: string) => {
    bar.clear();
    printError(message);
    process.exitCode = 1;
  };
  let [ayahsDone, clipsDone, failuresInARow] = [0, 0, 0];
  for (const [index, ayah] of ayahs.entries()) {
    bar.update(index / ayahs.length);
    try {
      await audio.ayahFile(ayah);
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      fault(error.message);
      if (++failuresInARow < MAX_FAILURES_IN_A_ROW) continue;
      throw new InputError('The upstream keeps failing. Run this again later: what is done is kept.');
    }
    failuresInARow = 0;
    ayahsDone++;
    const clips = await Promise.all(ayahWords(ayah.surah, ayah.ayah).map((_, word) => audio.wordFile(ayah, word + 1)));
    const unplaced = clips.flatMap((clip, word) => (clip ? [] : [word + 1]));
    clipsDone += clips.length - unplaced.length;
    if (unplaced.length > 0)
      fault(`${ayah.surah}:${ayah.ayah} has no clip for word ${unplaced.join(', ')}: it could not be placed.`);
  }
  bar.clear();
  console.log(`${folder} holds the models, ${ayahsDone} of ${ayahs.length} ayahs and their ${clipsDone} word clips.`);
}
