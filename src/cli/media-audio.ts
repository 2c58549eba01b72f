import { ayahWords, type AyahRef } from '../quran';
import { IncompleteAyahError, type ReferenceAudio } from '../server/reference-audio';
import { UpstreamError } from '../server/upstream';
import { printError, progressBar } from './terminal';

/** This many in a row mean that the host is down, not that a file is missing. */
const MAX_FAILURES_IN_A_ROW = 5;

/** Makes one reciter's ayahs, word times and clips. Whatever cannot be made is named, and makes the exit status 1. */
export async function fillAudio(audio: ReferenceAudio, ayahs: AyahRef[]): Promise<{ ayahs: number; clips: number }> {
  const bar = progressBar(`Fetching ${audio.reciter}`);
  const fault = (message: string) => {
    bar.clear();
    printError(message);
    process.exitCode = 1;
  };
  const done = { ayahs: 0, clips: 0 };
  let failuresInARow = 0;
  for (const [index, ayah] of ayahs.entries()) {
    bar.update(index / ayahs.length);
    try {
      await audio.ayahFiles(ayah);
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      fault(error.message);
      failuresInARow = error instanceof IncompleteAyahError ? 0 : failuresInARow + 1;
      if (failuresInARow < MAX_FAILURES_IN_A_ROW) continue;
      fault('The upstream keeps failing. Run this again later: what is done is kept.');
      break;
    }
    failuresInARow = 0;
    const clips = await Promise.all(ayahWords(ayah.surah, ayah.ayah).map((_, word) => audio.wordFile(ayah, word + 1)));
    const unplaced = clips.flatMap((clip, word) => (clip ? [] : [word + 1]));
    done.ayahs++;
    done.clips += clips.length - unplaced.length;
    if (unplaced.length > 0) {
      const name = `${ayah.surah}:${ayah.ayah} by ${audio.reciter}`;
      fault(`${name} has no clip for word ${unplaced.join(', ')}: it could not be placed.`);
    }
  }
  bar.clear();
  return done;
}
