import { deleteDatabase, openDatabase } from './database';
import { decodeAudio } from './decoder.web';
import { device } from './device.web';
import { exchange } from './exchange.web';
import { rangeFetcher } from './fetch-range.web';
import { openFiles } from './files.web';
import { loadFont } from './font.web';
import { toHex } from './hex';
import { microphone } from './microphone.web';
import { openModel } from './model.web';
import { createNotifier } from './notifier.web';
import { claimTab, keepAvailableOffline } from './page.web';
import { pictures } from './pictures.web';
import { createPlayer } from './player.web';
import type { Platform } from './types';

export async function openPlatform(): Promise<Platform> {
  await claimTab();
  keepAvailableOffline();
  const files = openFiles();
  return {
    mediaUrl: process.env.EXPO_PUBLIC_MEDIA_URL || location.origin,
    files,
    fetchRange: rangeFetcher(files),
    microphone,
    player: createPlayer(),
    notifier: createNotifier(),
    device,
    exchange,
    pictures,
    decodeAudio,
    openDatabase,
    deleteDatabase,
    sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes as BufferSource).then(toHex),
    openModel,
    loadFont,
    newId: () => crypto.randomUUID(),
  };
}
