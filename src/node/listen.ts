import { Take } from '../grading';
import type { Passage } from '../quran';
import type { Recogniser } from '../recognition';
import { atModelRate, type MonoBlock } from './audio';

type Audio = AsyncIterable<MonoBlock> | Iterable<MonoBlock>;

/** Feeds audio through the code that follows a live microphone. The take is not begun until the file has opened. */
export async function feed<AnyTake extends Pick<Take, 'hear'>>(
  audio: Audio,
  begin: () => Promise<AnyTake>,
  onProgress?: (fraction: number) => void,
): Promise<AnyTake> {
  let take: AnyTake | undefined;
  for await (const { samples, progress } of atModelRate(audio)) {
    take ??= await begin();
    await take.hear(samples);
    onProgress?.(progress);
  }
  return take ?? begin();
}

export async function listenTo(
  audio: Audio,
  passage: Passage,
  getRecogniser: () => Promise<Recogniser>,
  onProgress?: (fraction: number) => void,
) {
  return (await feed(audio, async () => new Take(await getRecogniser(), passage), onProgress)).finish();
}
