import { Take } from '../grading';
import type { Passage } from '../quran';
import { atModelRate, type MonoBlock } from './audio';
import type { Recogniser } from '../recognition';

/** Feeds audio through the code that follows a live microphone. The model is not asked for until the file has opened. */
export async function listenTo(
  audio: AsyncIterable<MonoBlock> | Iterable<MonoBlock>,
  passage: Passage,
  getRecogniser: () => Promise<Recogniser>,
  onProgress?: (fraction: number) => void,
) {
  let take: Take | undefined;
  for await (const { samples, progress } of atModelRate(audio)) {
    take ??= new Take(await getRecogniser(), passage);
    await take.hear(samples);
    onProgress?.(progress);
  }
  return (take ?? new Take(await getRecogniser(), passage)).finish();
}
