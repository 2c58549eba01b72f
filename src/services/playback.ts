import type { MediaSource } from '../media';
import type { Platform } from '../platform/types';
import { AudioServer, KeptAudio, ListenQueue, reciterOf, ReferenceAudio, WordPlayer, type Speaker } from '../playback';
import type { Household } from '../storage';

/** Everything that plays a reciter, kept in step with the current profile. */
export async function openPlayback(platform: Platform, source: MediaSource, speaker: Speaker, household: Household) {
  const { files, device } = platform;
  const { library } = household;
  const keptAudio = await KeptAudio.open({ ...platform, source });
  const server = new AudioServer({ ...platform, source });
  const reference = new ReferenceAudio({
    source,
    server,
    kept: keptAudio,
    device,
    reciter: () => reciterOf(library.settings),
  });
  const listenQueue = new ListenQueue({ speaker, reference, device, now: () => Date.now() });

  let before = { profile: household.current.id, reciter: reciterOf(library.settings) };
  function follow() {
    const now = { profile: household.current.id, reciter: reciterOf(library.settings) };
    if (now.profile !== before.profile) listenQueue.stop();
    else if (now.reciter !== before.reciter) listenQueue.restartAyah();
    before = now;
  }
  household.subscribe(follow);
  library.subscribe(follow);

  // If this fails it is tried again at the next connection. Until then those ayahs play only whole.
  const completeWordTimes = (online: boolean) => void (online && keptAudio.completeWordTimes().catch(() => undefined));
  void device.isOnline().then(completeWordTimes);
  device.onConnectionChange(completeWordTimes);

  return {
    keptAudio,
    referenceAudio: reference,
    listenQueue,
    wordPlayer: new WordPlayer(speaker, reference, files, device),
  };
}
