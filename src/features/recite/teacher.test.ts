import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Turn } from '../../app/routes';
import { wholeSurah, wordKey } from '../../quran';
import { DEFAULT_SETTINGS } from '../../storage/settings';
import { Teacher, type TeacherSettings } from './teacher';

const word = (ayah: number, wordIndex: number) => ({ surah: 112, ayah, wordIndex });
const mistake = (type: string, ayah: number, wordIndex: number) => ({ ...word(ayah, wordIndex), type, heard: 'قال' });

function lesson(settings: Partial<TeacherSettings> = {}, turn: Partial<Turn> = {}) {
  const done = { prompts: [], vibrations: 0, stops: 0 };
  const teacher = new Teacher(
    { passage: wholeSurah(112), ...turn },
    { ...DEFAULT_SETTINGS, ...settings },
    { notePrompt: (prompt) => done.prompts.push(prompt), vibrate: () => done.vibrations++, stop: () => done.stops++ },
  );
  const hear = (progress) => teacher.follow({ heard: [], next: word(1, 1), mistakes: [], quietMs: 0, ...progress });
  const look = (ayah: number, wordIndex: number) => teacher.page.lookAt(wordKey(word(ayah, wordIndex)));
  return { teacher, done, hear, look };
}

test('by default the place is kept, but nothing is shown, signalled, prompted or stopped', () => {
  const { hear, look, done } = lesson();
  hear({ heard: [word(1, 1)], next: word(1, 3), mistakes: [mistake('missed', 1, 2)], quietMs: 60_000 });
  hear({ next: null, quietMs: 60_000 });
  assert.deepEqual([look(1, 1), look(1, 2)], [{ passed: true }, undefined]);
  assert.deepEqual(done, { prompts: [], vibrations: 0, stops: 0 });
});

test('revealing shows heard words and marks, withdraws a mark, and leaves other words untouched', () => {
  const { hear, look } = lesson({ revealAsIRecite: true });
  hear({ heard: [word(1, 1)], next: word(1, 2) });
  const first = look(1, 1);
  assert.equal(first.hidden, false);
  hear({ heard: [word(1, 3)], mistakes: [mistake('missed', 1, 2), mistake('extra', 1, 3), mistake('extra', 1, 3)] });
  assert.deepEqual([look(1, 2).mark, look(1, 2).hidden, look(1, 3).extraAfter.count], ['missed', false, 2]);
  hear({ heard: [word(1, 2)] });
  assert.deepEqual([look(1, 2).mark, look(1, 2).hidden, look(1, 3).extraAfter], [undefined, false, undefined]);
  assert.equal(look(1, 1), first);
});

test('a chunk that changes nothing redraws nothing', () => {
  const { teacher, hear } = lesson({ revealAsIRecite: true });
  const mistakes = [mistake('wrong', 1, 1)];
  hear({ heard: [word(1, 1)], next: word(1, 2), mistakes });
  teacher.page.subscribe(() => assert.fail('redrawn'));
  hear({ next: word(1, 2), mistakes, quietMs: 480 });
});

test('vibrates once for each new mistake, even on a hidden page', () => {
  const { hear, done } = lesson({ vibrateOnMistake: true });
  hear({ mistakes: [mistake('wrong', 1, 1)] });
  hear({ mistakes: [mistake('wrong', 1, 1), mistake('missed', 2, 1), mistake('missed', 2, 2)] });
  hear({ mistakes: [mistake('wrong', 1, 1)] });
  assert.equal(done.vibrations, 2);
});

test('each tap gives one more word, past any that is showing, and never past the passage', () => {
  const { teacher, hear, look, done } = lesson({}, { firstWords: true });
  hear({ next: word(3, 4) });
  for (let taps = 0; taps < 9; taps++) teacher.prompt();
  assert.deepEqual(done.prompts, [word(3, 4), word(4, 2), word(4, 3), word(4, 4), word(4, 5)]);
  assert.deepEqual([look(4, 2).hidden, look(4, 2).mark], [false, 'prompted']);
});

test('a long silence gives one word, and the next silence another', () => {
  const { hear, done } = lesson({ promptOnSilence: true });
  for (const quietMs of [3000, 5000, 20_000]) hear({ next: word(2, 1), quietMs });
  assert.deepEqual(done.prompts, [word(2, 1)]);
  for (const quietMs of [0, 5000]) hear({ next: word(2, 2), quietMs });
  assert.deepEqual(done.prompts, [word(2, 1), word(2, 2)]);
});

test('stops once, and only after the last word and a pause', () => {
  const { hear, done } = lesson({ stopAtEnd: true });
  hear({ next: word(4, 5), quietMs: 9000 });
  hear({ next: null, quietMs: 1000 });
  assert.equal(done.stops, 0);
  for (const quietMs of [2500, 3000]) hear({ next: null, quietMs });
  assert.equal(done.stops, 1);
});

test('leaving out the opening that was given is no mistake', () => {
  const { hear, look, done } = lesson({ revealAsIRecite: true, vibrateOnMistake: true }, { opening: 3 });
  hear({ mistakes: [1, 2, 3].map((index) => mistake('missed', 1, index)) });
  assert.deepEqual([look(1, 1), done.vibrations], [undefined, 0]);
});
