import { setAudioModeAsync } from 'expo-audio';

/** Always the whole mode: a field that is left out goes back to its default. */
export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
  });
}
