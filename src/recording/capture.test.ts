import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { FakeMicrophone } from '../../test/platform/support/device';
import { startCapture } from './capture';
import { signalFilter, toneSamples } from './tones';

const voice = (seconds: number, rate = 16000) => new Float32Array(seconds * rate).map((_, i) => ((i % 50) - 25) / 100);
const energy = (samples: Float32Array) => samples.reduce((sum, sample) => sum + sample * sample, 0);

async function open(t: TestContext, goesSilentWhenInterrupted = false) {
  const microphone = Object.assign(new FakeMicrophone(), { goesSilentWhenInterrupted });
  const seen = { samples: 0, interrupted: false };
  const capture = await startCapture(microphone, {
    onSamples: ({ length }) => (seen.samples += length),
    onInterrupted: () => (seen.interrupted = true),
  });
  t.after(() => capture.close());
  return { microphone, capture, seen };
}

test('audio comes at 16 kHz whatever the hardware gives, and Stop waits for the last buffer', async (t) => {
  const { microphone, capture, seen } = await open(t);
  microphone.say(voice(3, 44100), 44100);
  setImmediate(() => microphone.say(voice(0.1, 44100), 44100));
  await capture.drain();
  assert.ok(Math.abs(seen.samples - 49_600) < 20);
});

test('a microphone that stops sending is an interruption', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { microphone, seen } = await open(t);
  microphone.say(voice(1));
  t.mock.timers.tick(1500);
  assert.equal(seen.interrupted, false);
  t.mock.timers.tick(5000);
  assert.equal(seen.interrupted, true);
});

test('exact zeros are an interruption only where the system sends them for one', async (t) => {
  for (const goesSilent of [true, false]) {
    const { microphone, seen } = await open(t, goesSilent);
    microphone.say(new Float32Array(5 * 16000));
    assert.equal(seen.interrupted, goesSilent);
  }
});

test('the filter takes 25 dB off the tone for a mistake, and under 1 dB off a voice', () => {
  const loss = (samples: Float32Array) => 10 * Math.log10(energy(samples) / energy(signalFilter()(samples)));
  assert.ok(loss(toneSamples('signal')) > 25);
  assert.ok(Math.abs(loss(voice(1))) < 1);
});
