import type { Page } from 'playwright-core';

const ROOM = `{
  let room;
  const open = () => {
    if (room) return room;
    const context = new AudioContext();
    const hum = new ConstantSourceNode(context, { offset: 1e-4 });
    const air = new GainNode(context);
    hum.connect(air);
    hum.start();
    return (room = { context, air, players: new Set() });
  };
  navigator.mediaDevices.getUserMedia = async () => {
    const microphone = new MediaStreamAudioDestinationNode(open().context);
    open().air.connect(microphone);
    return microphone.stream;
  };
  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    const { context, air, players } = open();
    if (!players.has(this)) context.createMediaElementSource(this).connect(air).connect(context.destination);
    players.add(this);
    return play.call(this);
  };
  window.say = (base64) => new Promise((resolve) => {
    const { context, air } = open();
    const samples = new Float32Array(Uint8Array.fromBase64(base64).buffer);
    const buffer = new AudioBuffer({ length: samples.length, sampleRate: 16000 });
    buffer.copyToChannel(samples, 0);
    const voice = Object.assign(new AudioBufferSourceNode(context, { buffer }), { onended: () => resolve() });
    voice.connect(air);
    voice.start();
  });
}`;

/**
 * Puts the microphone in a room with the app's own loudspeaker, so that it hears all that the app plays. Gives the
 * function by which the test recites there, in real time.
 */
export async function enterRoom(page: Page) {
  await page.addInitScript(ROOM);
  await page.evaluate(ROOM + ';0');
  return (samples: Float32Array) => page.evaluate(`say('${Buffer.from(samples.slice().buffer).toString('base64')}')`);
}
