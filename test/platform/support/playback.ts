import { randomUUID } from 'node:crypto';
import { httpMediaSource } from '../../../src/media';
import { DEFAULT_RECITER, type ReciterId } from '../../../src/media/reciters';
import { rangeFetcher } from '../../../src/platform/fetch-range.web';
import { AudioServer, KeptAudio, ReferenceAudio, Speaker, WordPlayer } from '../../../src/playback';
import { FakeDevice, FakePlayer } from './device';
import { Disk } from './disk';

/** The playback classes over real files and a media server at this address. */
export async function playbackOn(
  url: string,
  { files = new Disk(), player = new FakePlayer(), device = new FakeDevice() } = {},
) {
  const profile = { reciter: DEFAULT_RECITER as ReciterId };
  const tools = { files, device, source: httpMediaSource(url), fetchRange: rangeFetcher(files), newId: randomUUID };
  const kept = await KeptAudio.open(tools);
  const reference = new ReferenceAudio({
    ...tools,
    kept,
    server: new AudioServer(tools),
    reciter: () => profile.reciter,
  });
  return {
    files,
    player,
    device,
    profile,
    kept,
    reference,
    words: new WordPlayer(new Speaker(player), reference, files, device),
  };
}
