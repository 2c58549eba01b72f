import { Take } from '../grading';
import type { Models } from '../media';
import { Failure } from '../platform/failure';
import type { FileName, Platform } from '../platform/types';
import { loadRecogniser, type ModelSession, type Recogniser } from '../recognition';
import type { Engine } from './hearing';

interface Loaded {
  session: ModelSession;
  recogniser: Recogniser;
}

export async function loadWordsModel(openModel: Platform['openModel'], file: FileName): Promise<Loaded> {
  const session = await openModel(file);
  try {
    return { session, recogniser: await loadRecogniser(session) };
  } catch (error) {
    await session.release();
    throw error;
  }
}

/** Keeps the installed words model loaded, and swaps it between takes when an update has arrived. */
export function createEngine(models: Models, openModel: Platform['openModel']): Engine {
  let current: { file: FileName; loading: Promise<Loaded> } | null = null;

  async function load(file: FileName): Promise<Loaded> {
    try {
      return await loadWordsModel(openModel, file);
    } catch (error) {
      if (current?.file === file) current = null;
      const isDamaged = await models.removeIfDamaged('words');
      throw new Failure(isDamaged ? 'model-damaged' : 'unknown', 'The recognition model could not be loaded.', error);
    }
  }

  async function prepare(): Promise<Recogniser> {
    const file = models.installedFile('words');
    if (current && current.file !== file) {
      void current.loading.then(({ session }) => session.release()).catch(() => undefined);
      current = null;
    }
    if (!file) throw new Failure('model-missing', 'The recognition model has not been downloaded.');
    current ??= { file, loading: load(file) };
    return (await current.loading).recogniser;
  }

  return { prepare, follow: async (passage) => new Take(await prepare(), passage) };
}
