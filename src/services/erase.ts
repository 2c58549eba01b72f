import type { Services } from './assemble';

/** Every profile, the voice notes, the kept audio, and the app's copies of what was shared. Models and packs stay. */
export async function eraseAll(services: Services): Promise<void> {
  const { listenQueue, keptAudio, outbox, household, noteChecker } = services;
  listenQueue.stop();
  await keptAudio.remove();
  await outbox.empty();
  await household.notes.erase();
  await noteChecker.idle();
  // Last, so that a failure leaves the profiles as they were, and the user can try again.
  await household.eraseAll();
}
