import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { SAMPLE_RATE } from '../recognition';
import { enterPlaybackMode } from './audio-mode.native';
import { Failure } from './failure';
import type { Microphone } from './types';

export const microphone: Microphone = {
  goesSilentWhenInterrupted: Platform.OS === 'android',

  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  // The service stops when its task ends. To stop it directly, before it has started, would crash the app.
  async runInBackground({ title, text }) {
    let leave = () => {};
    const left = new Promise<void>((resolve) => (leave = resolve));
    await BackgroundService.start(() => left, {
      taskName: 'sitting',
      taskTitle: title,
      taskDesc: text,
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['microphone'],
    });
    return leave;
  },

  async open({ onSamples }) {
    if (!(await getRecordingPermissionsAsync()).granted) {
      throw new Failure('microphone-denied', 'The app may not use the microphone.');
    }
    // Float samples, because iOS sends those whatever was asked for when it cannot convert.
    const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: 'float32' });
    // When iOS cannot convert, it may also send several channels. They lie one after another, not interleaved.
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) =>
      onSamples(new Float32Array(data).slice(0, data.byteLength / 4 / channels), sampleRate),
    );

    const close = async () => {
      subscription.remove();
      stream.stop();
      stream.release();
      // Starting put iOS into a session for recording.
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
