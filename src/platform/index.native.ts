import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { enterPlaybackMode } from './audio-mode.native';
import { deleteDatabase, openDatabase } from './database';
import { decodeAudio } from './decoder.native';
import { device } from './device.native';
import { exchange } from './exchange.native';
import { fetchRange } from './fetch-range.native';
import { files, prepareFolders } from './files.native';
import { loadFont } from './font.native';
import { toHex } from './hex';
import { nativeMediaUrl } from './media-url';
import { microphone } from './microphone.native';
import { openModel } from './model.native';
import { createNotifier } from './notifier.native';
import { pictures } from './pictures.native';
import { createPlayer } from './player.native';
import type { Platform } from './types';

export async function openPlatform(): Promise<Platform> {
  await Promise.all([prepareFolders(), enterPlaybackMode()]);
  return {
    mediaUrl: nativeMediaUrl(process.env.EXPO_PUBLIC_MEDIA_URL, { release: !__DEV__ }),
    files,
    fetchRange,
    microphone,
    player: createPlayer(),
    notifier: createNotifier(),
    device,
    exchange,
    pictures,
    decodeAudio,
    openDatabase,
    deleteDatabase,
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource).then(toHex),
    openModel,
    loadFont,
    newId: randomUUID,
  };
}
