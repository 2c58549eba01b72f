import assert from 'node:assert/strict';
import { decode, RATE, tempFile } from '../../support';

const samplesOf = (data: ArrayBuffer) => decode(tempFile('audio', new Uint8Array(data)), ['-v', 'quiet']);

/** react-native-audio-api's decoder, with ffmpeg in its place. */
export const fakeAudioApi = {
  AudioManager: { disableSessionManagement() {} },
  getAudioDuration: async (data: ArrayBuffer) => samplesOf(data).length / RATE,
  async decodeAudioData(data: ArrayBuffer, sampleRate: number) {
    assert.equal(sampleRate, RATE);
    const samples = samplesOf(data);
    return { numberOfChannels: 1, getChannelData: () => samples };
  },
};
