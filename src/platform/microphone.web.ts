import { Failure } from './failure';
import type { Microphone } from './types';

// The browser's voice-call processing pumps the level up and down and eats quiet letters.
const UNPROCESSED = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

const isDenial = (error: unknown) => error instanceof DOMException && error.name === 'NotAllowedError';

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const microphone: Microphone = {
  goesSilentWhenInterrupted: false,

  async requestPermission() {
    const known = await navigator.permissions.query({ name: 'microphone' }).catch(() => null);
    if (known?.state === 'granted') return true;
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(UNPROCESSED));
      return true;
    } catch (error) {
      // Any other fault, such as having no microphone, is for `open` to report.
      return !isDenial(error);
    }
  },

  async open({ onSamples, onInterrupted }) {
    // At the hardware's own rate: Firefox cannot connect a microphone to a context with another.
    const context = new AudioContext();
    try {
      await context.audioWorklet.addModule('/workers/microphone.js');
      const tap = new AudioWorkletNode(context, 'microphone-tap', {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onSamples(data, context.sampleRate);

      const stream = await navigator.mediaDevices.getUserMedia(UNPROCESSED);
      for (const track of stream.getAudioTracks()) track.onended = track.onmute = onInterrupted;
      const source = context.createMediaStreamSource(stream);
      source.connect(tap);
      void context.resume();

      return async () => {
        tap.port.onmessage = null;
        source.disconnect();
        stopTracks(stream);
        await context.close();
      };
    } catch (error) {
      await context.close();
      throw isDenial(error)
        ? new Failure('microphone-denied', 'The app may not use the microphone.', error)
        : new Failure('microphone-unavailable', 'The microphone could not be started.', error);
    }
  },
};
