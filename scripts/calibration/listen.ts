import { Pipeline, type PipelineOptions } from '../../src/grading/pipeline';
import type { Passage } from '../../src/quran';
import { FrameStream, type Recogniser } from '../../src/recognition';

/** As a `Take` does, but open to a transcript with changes planted in it. */
export async function listenWith(model: Recogniser, audio: Float32Array, passage: Passage, options?: PipelineOptions) {
  const pipeline = new Pipeline(passage, model, options);
  const stream = new FrameStream(
    model,
    (frame) => pipeline.hear(frame),
    () => pipeline.getSecondOpinions(),
  );
  await stream.write(audio);
  await stream.end();
  return pipeline.finish();
}
