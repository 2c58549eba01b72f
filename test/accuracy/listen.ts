import { loadCachedModel } from '../../scripts/calibration/cached-model';
import { listenWith } from '../../scripts/calibration/listen';
import type { Evidence } from '../../src/grading';
import type { PipelineOptions } from '../../src/grading/pipeline';
import type { Recording } from './recordings';

export type Listen = (recording: Pick<Recording, 'audio' | 'passage'>, options?: PipelineOptions) => Promise<Evidence>;

export async function listenerWith(words: string, endings: string): Promise<Listen> {
  const model = await loadCachedModel(words, endings);
  return async ({ audio, passage }, options) => listenWith(model, await audio(), passage, options);
}
