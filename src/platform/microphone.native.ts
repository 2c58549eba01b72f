import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { SAMPLE_RATE } from '../recognition';
import { enterPlaybackMode } from './audio-mode.native';
import { Failure } from './failure';
import type { Microphone } from './types';

export const microphone: Microphone = {
  goesSilentWhenInterrupted: Platform.OS === 'android',

  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  async open({ onSamples, onInterrupted }) {
    if (!(await getRecordingPermissionsAsync()).granted) {
      throw new Failure('microphone-denied', 'The app may not use the microphone.');
    }
    // Float samples, because iOS sends those whatever was asked for when it cannot convert.
    const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: 'float32' });
    const subscriptions = [
      // Only that same case gives several channels, and they then lie one after another, not interleaved.
      stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) =>
        onSamples(new Float32Array(data).slice(0, data.byteLength / 4 / channels), sampleRate),
      ),
      // Not on 'inactive': a glance at a notification on iOS leaves the microphone running.
      AppState.addEventListener('change', (state) => {
        if (state === 'background') onInterrupted();
      }),
    ];

    const close = async () => {
      for (const subscription of subscriptions) subscription.remove();
      stream.stop();
      stream.release();
      // Starting put iOS into a record-only session, in which all later playback would be silent.
      await enterPlaybackMode();
    };

    try {
      await stream.start();
    } catch (error) {
      await close();
      throw new Failure('microphone-unavailable', 'The microphone could not be started.', error);
    }
    return close;
  },
};
