import { AudioManager, decodeAudioData, getAudioDuration } from 'react-native-audio-api';
import { SAMPLE_RATE } from '../recognition';
import type { DecodeAudio } from './types';

/** The library reads a buffer on another thread without holding on to it, so it could be collected meanwhile. */
const inUse = new Set<ArrayBuffer>();

export const decodeAudio: DecodeAudio = async (bytes, maxSeconds) => {
  // The iOS audio session is expo-audio's.
  AudioManager.disableSessionManagement();
  // Given a path, the library would choose its decoder by the file's name. Given bytes, it looks at them.
  const { buffer } = bytes.slice();
  inUse.add(buffer);
  try {
    if ((await getAudioDuration(buffer)) > maxSeconds) return null;
    const audio = await decodeAudioData(buffer, SAMPLE_RATE);
    return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel));
  } finally {
    inUse.delete(buffer);
  }
};
