import type { Services } from './assemble';

/** Every profile, the kept audio, and the app's copies of what was shared. Models and packs stay. */
export async function eraseAll({ listenQueue, keptAudio, outbox, household }: Services): Promise<void> {
  listenQueue.stop();
  await keptAudio.remove();
  await outbox.empty();
  // Last, so that a failure leaves the profiles as they were, and the user can try again.
  await household.eraseAll();
}
