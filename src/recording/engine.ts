import { OpenTake, Take } from '../grading';
import type { Models } from '../media';
import { Failure } from '../platform/failure';
import type { FileName, Platform } from '../platform/types';
import { loadRecogniser, type ModelSession, type Recogniser } from '../recognition';
import type { Settings } from '../storage';
import type { Engine } from './engine-take';

interface Loaded {
  session: ModelSession;
  recogniser: Recogniser;
}

export async function loadWordsModel(
  openModel: Platform['openModel'],
  file: FileName,
  endingsFile?: FileName | null,
): Promise<Loaded> {
  const session = await openModel(file);
  let endings: ModelSession | undefined;
  try {
    if (endingsFile) endings = await openModel(endingsFile);
    return { session, recogniser: await loadRecogniser(session, endings) };
  } catch (error) {
    await release({ session, endings });
    throw error;
  }
}

const release = ({ session, endings }: Pick<Recogniser, 'session' | 'endings'>) =>
  Promise.all([session.release(), endings?.release()]);

/** Keeps the models loaded, and swaps them between takes when an update arrives or the endings check is switched. */
export function createEngine(
  models: Models,
  openModel: Platform['openModel'],
  settings: () => Pick<Settings, 'mode' | 'checkEndings'>,
): Engine {
  let current: { words: FileName; endings: FileName | null; loading: Promise<Loaded> } | null = null;

  async function load(words: FileName, endings: FileName | null): Promise<Loaded> {
    try {
      return await loadWordsModel(openModel, words, endings);
    } catch (error) {
      if (current?.words === words && current.endings === endings) current = null;
      if (await models.removeIfDamaged('words'))
        throw new Failure('model-damaged', 'The words model is damaged.', error);
      if (!endings) throw new Failure('unknown', 'The recognition model could not be loaded.', error);
      await models.removeIfDamaged('endings');
      throw new Failure('endings-unusable', 'The endings model could not be loaded.', error);
    }
  }

  async function prepare(): Promise<Recogniser> {
    const words = models.installedFile('words');
    const endings = settings().checkEndings ? models.installedFile('endings') : null;
    if (current && (current.words !== words || current.endings !== endings)) {
      void current.loading.then(({ recogniser }) => release(recogniser)).catch(() => undefined);
      current = null;
    }
    if (!words) throw new Failure('model-missing', 'The recognition model has not been downloaded.');
    current ??= { words, endings, loading: load(words, endings) };
    return (await current.loading).recogniser;
  }

  return {
    prepare,
    async follow(passage, { ask, firstWord, span, runUpMs, ...reports } = {}) {
      const recogniser = await prepare();
      const { mode } = settings();
      const { onProgress } = reports;
      if (passage) {
        const take = new Take(recogniser, passage, onProgress && { mode, onProgress }, { firstWord, span, runUpMs });
        return { hear: (samples) => take.hear(samples), finish: async () => [await take.finish()] };
      }
      const take = new OpenTake(recogniser, { mode, ...reports });
      return {
        hear: (samples) => take.hear(samples),
        choose: (ayah) => take.choose(ayah),
        finish: () => take.finish(ask),
      };
    },
  };
}
