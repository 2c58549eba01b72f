import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { durationMs, quiet, recitation } from '../support';
import { appLauncher, inChromium } from './launch';

/** Lets a test take the microphone away, as a call does. */
const KEEP_TRACK = `
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wish) => {
    const stream = await open(wish);
    window.interrupt = () => stream.getAudioTracks()[0].dispatchEvent(new Event('mute'));
    return stream;
  };`;

describe('Recite', inChromium, () => {
  const { launch } = appLauncher();
  const shortTake = () => recitation('112:1-2');
  const seconds = (audio: Float32Array) => Math.ceil(durationMs(audio) / 1000 + 0.5);

  test('silence is said to be unclear, and nothing is saved', async (t) => {
    const app = await launch(t, { microphone: quiet(2) });
    await app.pick(112);
    await app.button('Record').click();
    await app.button('Cancel').click();
    await app.record(quiet(2));
    await app.text("We couldn't hear you clearly. Try a quiet room.").waitFor();
    await app.page.reload();
    await app.text('Nothing due. Test a new passage to start.').waitFor();
    assert.equal(await app.text(/is paused/).count(), 0);
    await app.tab('History');
    await app.text('No recitations yet').waitFor();
  });

  test('a double tap records; an interruption offers a retry, or a check of what was recited; a peek is noted', async (t) => {
    const microphone = shortTake();
    const app = await launch(t, { microphone });
    await app.page.evaluate(KEEP_TRACK);
    await app.pick(112, 1, 3);
    await app.button('Record').dblclick();
    await app.recordedFor(4);
    await app.page.evaluate('interrupt()');
    await app.button('Retry from the start').click();
    await app.button('Stop').waitFor();
    await app.button('Peek').click();
    await app.recordedFor(seconds(microphone));
    await app.page.evaluate('interrupt()');
    await app.button('End here').click();
    assert.equal(await app.score(), 100);
    await app.text(/recited with text showing/).waitFor();
    await app.button('Done').click();
    await app.text('Coming up').waitFor();
    assert.equal(await app.text(/is paused/).count(), 0);
  });

  test('a take that is cut off by a restart can be checked, and one that is left can be discarded', async (t) => {
    const microphone = shortTake();
    const app = await launch(t, { microphone });
    await app.pick(112, 1, 3);
    await app.button('Record').click();
    await app.recordedFor(seconds(microphone) + 1);
    await app.page.reload();
    await app.text('Al-Ikhlas 1–3 is paused.').waitFor();
    await app.button('End here').click();
    assert.equal(await app.score(), 100);

    await app.button('Recite again').click();
    await app.button('Record').click();
    await app.recordedFor(3);
    await app.button('Back').click();
    await app.text('Paused. You can carry on from Today.').waitFor();
    await app.button('More').click();
    await app.button('Discard').click();
    await app.inDialog('Discard').click();
    await app.button('Test a passage').waitFor();
    await app.text(/is paused/).waitFor({ state: 'hidden' });
    await app.tab('History');
    await app.until(async () => (await app.button(/^Al-Ikhlas/).count()) === 1);
  });

  test('without the model, Recite goes to the download and then comes back', async (t) => {
    const app = await launch(t);
    await app.tab('Settings');
    await app.button('Delete: Recognition model').click();
    await app.inDialog('Delete').click();
    await app.tab('Today');
    await app.text(/Checking needs the recognition model/).waitFor();
    await app.pick(114);
    await app.page.getByRole('progressbar', { name: 'Recognition model' }).waitFor();
    await app.button('Record').waitFor();
    await app.page.getByRole('heading', { name: 'An-Nas 1–6' }).waitFor();
  });
});
