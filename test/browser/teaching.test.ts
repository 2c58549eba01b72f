import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ayahWords } from '../../src/quran';
import { ayahAudio, cut, durationMs, joinAudio, quiet, recitation, sampleTimings } from '../support';
import type { App } from './app';
import { appLauncher, inChromium } from './launch';
import { liveMarks, switchOn } from './teaching';

const COUNT_VIBRATIONS = 'window.vibrations = 0; navigator.vibrate = () => ++window.vibrations';
const NOTE_SOUND_LENGTH = `{
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).then(() => void (window.soundSeconds = this.duration));
  };
} 0`;

const heading = (app: App, name: string) => app.page.getByRole('heading', { name }).waitFor();
const seconds = (audio: Float32Array) => Math.ceil(durationMs(audio) / 1000 + 0.5);

describe('as a teacher would', { ...inChromium, concurrency: 2 }, () => {
  const { launch } = appLauncher();

  test('words and a mark appear live, Fix it now ends by itself, and a second slip is drilled', async (t) => {
    const app = await launch(t, { microphone: recitation('112:2-4', { omit: '112:3:2' }) });
    const missed = [`Missed: ${ayahWords(112, 3)[1]}`];
    await app.page.evaluate(COUNT_VIBRATIONS);
    await app.pick(112, 2, 4);
    await switchOn(app, 'Reveal as I recite', 'Vibrate on a mistake');
    await app.button('Record').click();
    await app.text(ayahWords(112, 2)[1]).waitFor();
    assert.equal(await app.text(ayahWords(112, 4)[3]).count(), 0, 'what is still to come stays hidden');
    await app.text('That was the last word. Tap to finish.').waitFor();
    await app.page.getByRole('img', { name: missed[0] }).waitFor();
    assert.deepEqual(await liveMarks(app), missed);
    await app.button('Stop').click();
    await app.score();
    assert.deepEqual(await app.marks(), missed);
    assert.equal(await app.page.evaluate('vibrations'), 2, 'one as recording starts, and one for the mistake');

    await app.button('Fix it now').click();
    await heading(app, 'Al-Ikhlas 2–3');
    await switchOn(app, 'Stop after the last word');
    await app.button('Record').click();
    await app.score();
    await app.button('Done').click();
    await app.button(/^Weak spots/).click();
    await app.button(`Slipped 2 times: ${ayahWords(112, 3)[1]}`).waitFor();
    await app.button('Drill 1 ayah').click();
    await heading(app, 'Al-Ikhlas 3');
  });

  test('the page stays hidden but for prompts, by a silence and by a tap, and Result shows them', async (t) => {
    const microphone = joinAudio(ayahAudio(112, 1), quiet(9), ayahAudio(112, 2));
    const app = await launch(t, { microphone });
    const prompted = ayahWords(112, 2).map((word) => `Prompted: ${word}`);
    await app.pick(112, 1, 2);
    await switchOn(app, 'Prompt me when I am stuck');
    await app.button('Record').click();
    await app.page.getByRole('img', { name: prompted[0] }).waitFor();
    await app.button('Prompt me').click();
    await app.page.getByRole('img', { name: prompted[1] }).waitFor();
    assert.equal(await app.text(ayahWords(112, 1)[1]).count(), 0);
    await app.recordedFor(seconds(microphone));
    await app.button('Stop').click();
    assert.equal(await app.score(), 100);
    await app.text(/^Prompts used: 2/).waitFor();
    for (const word of prompted) await app.button(word).waitFor();
  });

  test('a slip into a similar ayah is shown beside it, fixed, and offered as a drill', async (t) => {
    const microphone = joinAudio(ayahAudio(113, 1), ayahAudio(114, 2));
    const app = await launch(t, { microphone });
    await app.pick(114, 1, 3);
    await app.record(microphone);
    await app.text(/wording of a similar ayah, Al-Falaq 113:1/).waitFor();
    await app.button('Compare them').click();
    for (const words of [ayahWords(114, 1), ayahWords(113, 1)]) {
      await app.page.getByRole('img', { name: `${words.join(' ')} · Differs in: ${words[3]}` }).waitFor();
    }
    await app.inDialog('Close').click();
    await app.button(/^Wrong: /).click();
    await app.button('Similar ayahs').click();
    await app.inDialog('Al-Falaq 113:1').waitFor();
    await app.inDialog('Close').click();

    await app.button('Fix it now').click();
    await heading(app, 'An-Nas 1–3');
    await app.page.reload();
    await app.button(/^My look-alikes/).click();
    await app.text('Al-Falaq 113:1').waitFor();
    await app.button('Ask me in turn').click();
    await heading(app, 'An-Nas 1');
    await app.text(/1 more to come/).waitFor();
  });

  test('Just recite finds the place, and Start anywhere then asks from it', async (t) => {
    const microphone = recitation('112:2-3');
    const app = await launch(t, { microphone });
    // A sitting fetches its audio ahead, so this can come before the tap that plays it.
    const opening = app.page.waitForResponse(/audio\/112002\.mp3/, { timeout: 0 });
    await app.button(/^Just recite/).click();
    await app.record(microphone);
    assert.equal(await app.score(), 100);
    await heading(app, 'Al-Ikhlas 2–3');

    await app.button('Done').click();
    await app.button(/^Start anywhere/).click();
    await app.text(ayahWords(112, 2).join(' ')).waitFor();
    assert.equal(await app.text(/Al-Ikhlas/).count(), 0, 'the question does not say where it is from');
    await app.page.evaluate(NOTE_SOUND_LENGTH);
    await app.button('Hear the opening').click();
    await app.page.waitForFunction('window.soundSeconds > 1');
    assert.ok((await opening).ok());
    await app.record(microphone);
    assert.equal(await app.score(), 100);
  });

  test('Just recite asks when two places fit, and keeps a take that is left unplaced until it is named', async (t) => {
    const microphone = cut(ayahAudio(113, 1), 0, sampleTimings()['113:1'][2][1]);
    const app = await launch(t, { microphone });
    await app.button(/^Just recite/).click();
    await app.record(microphone);
    await app.button(/^Al-Falaq 113:1/).waitFor();
    await app.button(/^An-Nas 114:1/).click();
    assert.equal(await app.score(), 100);
    await heading(app, 'An-Nas 1');

    await app.button('Done').click();
    await app.button(/^Just recite/).click();
    await app.record(microphone);
    await app.button(/^Al-Falaq 113:1/).waitFor();
    await app.button('Back').click();
    await app.button('Check or discard it').click();
    await app.button('Name the passage').click();
    await app.chooseSurah(113);
    await app.button('Continue').click();
    await app.button('Check it').click();
    assert.equal(await app.score(), 100);
    await heading(app, 'Al-Falaq 1');
  });
});
