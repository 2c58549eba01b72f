import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatPassage, parsePassage, wordKey } from '../quran';
import { driven, word } from '../../test/sitting/driven';
import { ayahsToPrefetch, MAX_SITTING_MS, recordOf } from '.';

const mistake = (type: string, at: string) => ({ ...word(at), type, heard: 'قال' });

describe('a single test', () => {
  test('by default keeps the place, but signals, prompts, fetches and stops nothing', () => {
    const run = driven(['112']).start();
    run.hear('112:1:3', { heard: [word('112:1:1')], mistakes: [mistake('missed', '112:1:2')] });
    run.wait(60_000).hear(null).wait(60_000);
    assert.ok(run.sitting.page.heard.has(wordKey(word('112:1:1'))));
    assert.deepEqual([run.done(), ayahsToPrefetch(run.sitting)], [[], []]);
  });

  test('records after a double tap, and Cancel goes back', () => {
    const run = driven(['112']).send({ type: 'start' }, { type: 'start' }, { type: 'tick' }, { type: 'start' });
    assert.deepEqual([run.done(), run.sitting.phase.count], [['countDown'], 3]);
    run.send({ type: 'cancel' }, { type: 'tick' }, { type: 'opened' });
    assert.deepEqual([run.done(), run.sitting.phase.name], [['closeMicrophone'], 'ready']);
  });

  test('vibrates once for each new mistake, but not for a cue that was left out', () => {
    const run = driven([{ passage: parsePassage('112'), opening: 2 }], { vibrateOnMistake: true }).start();
    const [cue, wrong] = [mistake('missed', '112:1:1'), mistake('wrong', '112:1:3')];
    for (const mistakes of [[cue], [cue, wrong], [wrong, mistake('missed', '112:2:1')], [wrong]])
      run.hear('112:3:1', { mistakes });
    assert.deepEqual(run.done(), ['vibrate', 'vibrate']);
  });

  test('gives one more word for each tap, and none past the passage', () => {
    const run = driven(['112:1-3'], { spokenHelp: false }).start().hear('112:3:3');
    for (let taps = 0; taps < 5; taps++) run.send({ type: 'prompt' });
    assert.deepEqual(run.sitting.take.prompts, [word('112:3:3'), word('112:3:4')]);
    assert.deepEqual(run.sitting.take.assistedAyahs, [{ surah: 112, ayah: 3 }]);
  });

  test('stops by itself only after the last word and a pause', () => {
    const run = driven(['112'], { stopAtEnd: true }).start().hear('112:4:5').wait(9000).hear(null).wait(2000);
    assert.deepEqual(run.done(), []);
    assert.deepEqual(run.wait(3000).done(), ['check finished']);
    assert.deepEqual([run.checked().sitting.phase.name, recordOf(run.sitting)], ['ended', null]);
  });
});

describe('a sitting of several parts', () => {
  test('moves on once the reciter has gone on, but not while they go back to put the last words right', () => {
    const run = driven(['2:1-5', '2:6-10']).start().hear('2:5:8').hear(null, {}, 4).hear('2:5:6').hear(null, {}, 6);
    assert.deepEqual(run.done(), []);
    assert.deepEqual(run.hear(null).checked().done(), ['check join', 'begin 2:6-10 joined']);
  });

  test('signals an ayah that is left out at a part’s end, and leaves time to go back to it', () => {
    const skip = (options = {}) =>
      driven(['2:1-5', '2:6-10'], options)
        .start()
        .hear('2:5:1', { heard: [word('2:4:12')] })
        .hear(null, {}, 20);
    const quiet = skip();
    assert.deepEqual(quiet.done(), []);
    assert.deepEqual(quiet.hear(null, {}, 11).done(), ['check join']);

    const ignored = skip({ soundOnMistake: true }).wait(500).played().hear(null, {}, 30);
    assert.deepEqual(ignored.done(), ['signal', 'noteHelp', 'play 2:5:1-5', 'check join']);
    const mended = skip({ soundOnMistake: true })
      .hear('2:5:2')
      .hear(null, { heard: [word('2:5:8')] })
      .wait(2500);
    assert.deepEqual([mended.done(), mended.sitting.page.mistakes], [['signal', 'check join'], []]);
  });

  test('on a device that is behind, plays no phrase, and still moves on', () => {
    const mistakes = [mistake('wrong', '2:5:2')];
    const run = Object.assign(driven(['2:1-5', '2:6-10'], { soundOnMistake: true }).start(), { behindMs: 4000 });
    run.hear('2:5:4', { mistakes }).wait(6000).hear(null, { mistakes }, 7);
    assert.deepEqual(run.done(), ['signal', 'check join']);
  });

  test('waits for a breath between surahs, where the basmala is said', () => {
    const run = driven(['113', '114']).start().hear(null, {}, 12);
    assert.deepEqual(run.done(), []);
    assert.deepEqual(run.wait(500).done(), ['check join']);
  });

  test('cues the next passage aloud where the plan jumps, and listens only after that', () => {
    const run = driven(['112', '103']).start().hear(null).wait(1500).checked();
    assert.deepEqual(run.done(), ['check finished', 'play next 103:1:1-1']);
    assert.deepEqual(run.played().done(), ['begin 103:1-3']);
    assert.deepEqual(run.sitting.take.assistedAyahs, []);
    assert.deepEqual(run.hear(null).wait(2500).checked().done(), ['check finished', 'closeMicrophone', 'chime done']);
  });

  test('says the next word or two when the reciter is stuck, more each time, and pauses if they have gone', () => {
    const run = driven(['112', '103']).start().hear('112:4:1').wait(4500);
    assert.deepEqual(run.done(), []);
    for (let times = 0; times < 4; times++) run.wait(5000).played();
    const played = run.done().filter((effect) => effect.startsWith('play'));
    assert.deepEqual(played, ['play 112:4:1-2', 'play 112:4:1-4', 'play 112:4:1-5']);
    assert.deepEqual(run.wait(100_000).sitting.phase, { name: 'stopping', reason: 'silence' });
  });

  test('sounds a tone for a mistake, and plays its phrase only if it is not put right', () => {
    const mistakes = [mistake('wrong', '2:255:10')];
    const slip = () => driven(['2:255'], { soundOnMistake: true }).start().hear('2:255:13', { mistakes });
    assert.deepEqual(slip().hear('2:255:9', { mistakes }, 12).hear('2:255:14', {}, 12).wait(3000).done(), ['signal']);
    const run = slip().hear('2:255:19', { mistakes }, 12);
    assert.deepEqual(run.done(), ['signal']);
    assert.deepEqual(run.wait(500).done(), ['noteHelp', 'play 2:255:8-12']);
  });

  test('listens again if a sound never ends', () => {
    const run = driven(['112', '103']).start().hear(null).wait(1500).checked();
    run.done();
    assert.deepEqual(run.send({ type: 'audio', ms: 30_000, level: 0 }).done(), ['silence', 'begin 103:1-3']);
  });

  test('ends a slow reciter’s take at an ayah’s end before 15 minutes, and goes on from there', () => {
    const run = driven(['2:1-30']).start().hear('2:20:3', {}, 1640).wait(500);
    assert.deepEqual(run.done(), []);
    run
      .hear('2:21:1')
      .wait(500)
      .checked({ resumeAt: { surah: 2, ayah: 21 } });
    assert.deepEqual(run.done(), ['check full', 'begin 2:21-30 joined']);
  });

  test('pauses after three hours', () => {
    const run = driven([]).start().send({ type: 'audio', ms: MAX_SITTING_MS, level: 0 });
    assert.deepEqual(run.drained().checked().sitting.phase, { name: 'paused', reason: 'limit' });
  });

  const left = ({ sitting }) => recordOf(sitting)?.steps.map(({ passage }) => formatPassage(passage));
  const cutShort = (event) =>
    driven(['112', '103'])
      .start()
      .send(event)
      .drained()
      .checked({ resumeAt: word('112:3') });

  test('goes on from the next unrecited ayah after a call, or after Stop', () => {
    for (const event of [{ type: 'pause', reason: 'interrupted' }, { type: 'stop' }])
      assert.deepEqual(left(cutShort(event)), ['112:3-4', '103:1-3']);
  });

  test('takes a part back when it is retried', () => {
    const run = cutShort({ type: 'pause', reason: 'asked' }).send({ type: 'retry' }, { type: 'retry' });
    assert.deepEqual(run.done().slice(2), ['deleteRecitation', 'countDown']);
    assert.deepEqual([left(run), run.sitting.recitationIds], [['112:1-4', '103:1-3'], []]);
  });
});

describe('a lesson', () => {
  const lesson = (passage: string, options = {}) =>
    driven([{ passage: parsePassage(passage), lesson: true }], { lessonListens: 1, lessonRepeats: 1, ...options });

  /** Goes through it with no taps. `outcomeOf` is asked about each try. */
  function teach(run: ReturnType<typeof driven>, outcomeOf = (_step: string, _times: number) => ({})) {
    const steps: string[] = [];
    for (run.start(); run.sitting.phase.name === 'running';) {
      const step = run.step();
      steps.push(step);
      if (run.played().sitting.take)
        run
          .hear(null)
          .wait(1500)
          .checked(outcomeOf(step, steps.filter((each) => each === step).length));
    }
    return steps;
  }

  test('teaches each ayah, joins it to those before, and ends with the whole and its join to yesterday’s', () => {
    const ayah = (words: string) => ['listen', 'listen', 'read', 'recall'].map((kind) => `${kind} ${words}`);
    assert.deepEqual(teach(lesson('112:2-3', { lessonListens: 2 })), [
      ...ayah('112:2:1-2'),
      ...ayah('112:3:1-4'),
      'join 112:2:1-3:4',
      'final 112:1:1-3:4',
    ]);
  });

  test('replays the phrase of a slip, and tries again', () => {
    const slip = (step: string, times: number) =>
      step.startsWith('final') && times === 1 ? { slip: word('2:255:10') } : {};
    assert.deepEqual(teach(lesson('2:255'), slip).slice(-4), [
      'final 2:254:1-255:50',
      'listen 2:255:8-12',
      'recall 2:255:8-12',
      'final 2:254:1-255:50',
    ]);
  });

  test('ends even if every try is marked wrong, and pauses if nothing is said', () => {
    const [wrong, silent] = [lesson('112:1-2'), lesson('112:1-2')];
    teach(wrong, () => ({ slip: wrong.sitting.steps[0].words.last }));
    const steps = teach(silent, () => ({ heard: false, recitationIds: [] }));
    assert.equal(wrong.sitting.phase.name, 'ended');
    assert.deepEqual(silent.sitting.phase, { name: 'paused', reason: 'silence' });
    assert.deepEqual(new Set(steps), new Set(['listen 112:1:1-4', 'read 112:1:1-4']));
  });

  test('skips one step at a time', () => {
    const run = lesson('112:1', { lessonListens: 5 }).start().send({ type: 'skip' });
    assert.equal(run.step(), 'read 112:1:1-4');
    assert.equal(run.played().send({ type: 'skip' }, { type: 'skip' }).checked().step(), 'recall 112:1:1-4');
  });
});
