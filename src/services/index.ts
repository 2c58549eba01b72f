import { openPlatform } from '../platform';
import { storageFailure } from '../platform/failure';
import { persistence } from '../platform/persistence';
import type { Platform } from '../platform/types';
import { assembleServices, type Services as Assembled } from './assemble';
import { EvictionGuard } from './eviction-guard';

export type { ReminderWording } from './reminders';
export { CHECKS, type Check, type Finding } from './self-check';

export type Services = Assembled & { evictionGuard: EvictionGuard };

let platform: Platform | undefined;

/** Call once at start. After a rejection it can be called again. */
export async function openServices(): Promise<Services> {
  try {
    platform ??= await openPlatform();
    const services = await assembleServices(platform);
    return { ...services, evictionGuard: new EvictionGuard(services.household, persistence, () => Date.now()) };
  } catch (error) {
    throw storageFailure(error);
  }
}
