import { openPlatform } from '../platform';
import { storageFailure } from '../platform/failure';
import type { Platform } from '../platform/types';
import { assembleServices, type Services } from './assemble';

export type { Services } from './assemble';
export type { CheckerState } from './note-checker';
export type { ReminderWording } from './reminders';
export { CHECKS, type Check, type Finding } from './self-check';

let platform: Platform | undefined;

/** Call once at start. After a rejection it can be called again. */
export async function openServices(): Promise<Services> {
  try {
    platform ??= await openPlatform();
    return await assembleServices(platform);
  } catch (error) {
    throw storageFailure(error);
  }
}
