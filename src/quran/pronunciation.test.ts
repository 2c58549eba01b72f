import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { fixture, needs } from '../../test/support';
import { ayahAt, ayahEntries, ayahWords, ENTRY_COUNT, formsOf, pronunciations, SOUNDS, spell, TOTAL_AYAHS } from '.';

const ayahs = Array.from({ length: TOTAL_AYAHS }, (_, index) => ayahAt(index));
const entryAt = (surah, ayah, wordIndex) => ayahEntries(surah, ayah)[wordIndex - 1];
const soundsAt = (surah, ayah, wordIndex) => formsOf(entryAt(surah, ayah, wordIndex)).map(({ sounds }) => sounds);

test('every word of the mushaf has an entry, made of known sounds', () => {
  for (const { surah, ayah } of ayahs) assert.equal(ayahEntries(surah, ayah).length, ayahWords(surah, ayah).length);
  const known = new RegExp(`^[${SOUNDS}]+$`);
  for (let entry = 0; entry < ENTRY_COUNT; entry++)
    for (const { sounds } of formsOf(entry)) assert.match(sounds, known);
});

test('words start, join and pause as they are read', () => {
  assert.deepEqual(soundsAt(112, 2, 2), ['2aSamad', '2aSamadu', 'Samad', 'Samadu']);
  assert.deepEqual(soundsAt(112, 4, 3), ['lah', 'lahU', 'lahu']);
  assert.deepEqual(soundsAt(112, 4, 4), ['kufuwA', 'kufuwan']);
  assert.deepEqual(soundsAt(101, 11, 2), ['HAmiyah', 'HAmiyatun']);
  assert.deepEqual(soundsAt(2, 5, 4), ['min', 'mi']);
  assert.deepEqual(soundsAt(18, 38, 1), ['lAkinA', 'lAkina']);
  assert.deepEqual(soundsAt(3, 1, 1), ['2aliflAmIm', '2aliflAmIma']);
  assert.deepEqual(soundsAt(11, 41, 6), ['majrIhA', 'majrAhA']);
});

describe('against Tanzil', needs('fixtures'), () => {
  const tanzil = () =>
    [
      ...`${gunzipSync(readFileSync(fixture('text-crosscheck', 'tanzil-simple.xml.gz')))}`.matchAll(
        /<aya index="\d+" text="([^"]+)"/g,
      ),
    ].map(([, text]) => text.normalize('NFC'));
  const usual = ({ surah, ayah }) => ayahEntries(surah, ayah).map((entry) => pronunciations(entry)[0]);
  const differing = (ours, theirs) =>
    tanzil().flatMap((text, i) => (ours(ayahs[i]) === theirs(text) ? [] : [`${ayahs[i].surah}:${ayahs[i].ayah}`]));

  test('every ayah has its consonants, in order', () => {
    // Spelling does not show whether the others sound: they may be silent, long vowels, or swallowed.
    const firm = (text) => text.replace(/[^بثجحخذرزسشصضظعغفقك]/g, '').replace(/(.)\1+/g, '$1');
    const read = (ref) =>
      firm(
        usual(ref)
          .map((word) => spell(word.stem + word.pausalEnding))
          .join(''),
      );
    const letterNames = '2:1 3:1 7:1 10:1 11:1 12:1 13:1 14:1 15:1 19:1 29:1 30:1 31:1 32:1 42:2 50:1'.split(' ');
    // In 77:20 the ق of نخلقكم is swallowed.
    assert.deepEqual(differing(read, firm), [...letterNames, '77:20']);
  });

  test("every ayah's last word has its written last vowel", () => {
    const VOWELS = { '\u064e': 'a', '\u0650': 'i', '\u064f': 'u', '\u064b': 'an', '\u064d': 'in', '\u064c': 'un' };
    const written = (text) =>
      VOWELS[/(\u064b)\u0651?[اى]$|([\u064b-\u0650])\u0651?$/.exec(text)?.slice(1).join('')] ?? '';
    // 3:1 gains a vowel when it is joined, and 18:1 is never joined.
    assert.deepEqual(
      differing((ref) => usual(ref).at(-1).lastVowel, written),
      ['3:1', '18:1'],
    );
  });
});
