import { grade, MODES } from '../../src/grading';
import { Pipeline } from '../../src/grading/pipeline';
import { parsePassage } from '../../src/quran';

export interface ModelOutput {
  passage: string;
  vocabulary: string;
  frameMs: number;
  frames: { logProbs: number[]; power: number }[];
}

/** The same code runs in both engines. */
export function gradesOf({ passage, frames, ...model }: ModelOutput) {
  const pipeline = new Pipeline(parsePassage(passage), model);
  for (const { logProbs, power } of frames)
    pipeline.hear({ logProbs: Float32Array.from(logProbs), power, startMs: 0, samples: new Float32Array() });
  pipeline.end();
  const evidence = pipeline.evidence();
  return MODES.map((mode) => grade(evidence, mode));
}
