import { grade, MODES } from '../../src/grading';
import { Listener } from '../../src/grading/listener';
import { parsePassage } from '../../src/quran';

export interface ModelOutput {
  passage: string;
  vocabulary: string;
  frameMs: number;
  frames: { logProbs: number[]; power: number }[];
}

/** The same code runs in both engines. */
export function gradesOf({ passage, frames, ...model }: ModelOutput) {
  const listener = new Listener(parsePassage(passage), model);
  for (const { logProbs, power } of frames)
    listener.hear({ logProbs: Float32Array.from(logProbs), power, startMs: 0, samples: new Float32Array() });
  listener.end();
  const evidence = listener.evidence();
  return MODES.map((mode) => grade(evidence, mode));
}
