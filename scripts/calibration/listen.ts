import { Listener, type ListenerOptions } from '../../src/grading/listener';
import type { Passage } from '../../src/quran';
import { FrameStream, type Recogniser } from '../../src/recognition';

/** As a `Take` does, but open to a script with changes planted in it. */
export async function listenWith(model: Recogniser, audio: Float32Array, passage: Passage, options?: ListenerOptions) {
  const listener = new Listener(passage, model, options);
  const stream = new FrameStream(
    model,
    (frame) => listener.hear(frame),
    () => listener.consult(),
  );
  await stream.write(audio);
  await stream.end();
  return listener.finish();
}
