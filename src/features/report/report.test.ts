import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { ayahs, evidenceOf, PAUSE, words } from '../../../test/grading/perfect-ear';
import { grade, type Graded } from '../../grading';
import { ayahWords, formatPassage } from '../../quran';
import { asText, csvLines } from '../../formats/csv';
import { remarksOn } from './remarks';
import { reportPage } from './report-page';

const hostile = fc.oneof(
  fc.constantFrom('<script>', '</title><img src=x>', '=1+1', '@SUM(A1)', '-2', '"a",b', '🌙', '007', '1/2'),
  fc.string({ unit: 'binary' }),
);

test('a name stays one cell of text in the CSV', () => {
  const property = fc.property(hostile, (name) => {
    const [[first, cell]] = Papa.parse(csvLines([['x', asText(name), 1]]), { delimiter: ',', newline: '\r\n' }).data;
    assert.ok(first === 'x' && [name, `'${name}`].includes(cell));
    assert.doesNotMatch(cell, /^[=+\-@\t\r]|^[\d/]+$/);
  });
  fc.assert(property, { seed: 7 });
  assert.deepEqual(['Ali', 'علي', '🌙', '2 Ali'].map(asText), ['Ali', 'علي', '🌙', '2 Ali']);
});

test('no text adds a tag or an attribute to the page', () => {
  const markupWith = (text: string) => {
    const note = { kind: text, isMistake: true, place: text, words: text, heard: { label: text, spelling: text } };
    const entry = { id: text, passage: text, score: text, detail: text, notes: [note] };
    const texts = { title: text, name: text, dates: text, footer: [text], figures: [{ label: text, value: text }] };
    const byWeek = { title: text, weeks: [texts] };
    const page = reportPage(
      {
        ...texts,
        byWeek,
        language: 'ur',
        direction: 'rtl',
        sections: [{ title: text, detail: text, entries: [entry] }],
      },
      '',
    );
    assert.match(page, /<html lang="ur" dir="rtl">/);
    return page.match(/<[^>]*>|[<>"]/g);
  };
  fc.assert(
    fc.property(hostile, (text) => assert.deepEqual(markupWith(`${text}.`), markupWith('plain'))),
    { seed: 7 },
  );
});

test('remarks join a run of missed words, and show prompts and what the reciter overruled', () => {
  const said = [...words('112:1', 1, 2), ...words('112:1', 4), PAUSE, ...words('112:2'), PAUSE, ...words('112:4')];
  const graded = grade(evidenceOf('112:1-4', said), 'medium', { overrules: { '112:1:3': true } }) as Graded;
  assert.deepEqual(
    remarksOn(graded, [{ surah: 112, ayah: 2, wordIndex: 1 }]).map(({ kind, words }) => [kind, words]),
    [
      ['accepted', [ayahWords(112, 1)[2]]],
      ['prompted', [ayahWords(112, 2)[0]]],
      ['missed', ayahWords(112, 3)],
    ],
  );
});

test('an added ayah is one remark that names it, and so is each ayah that is out of order', () => {
  const remarks = (passage: string, ...said: string[]) =>
    remarksOn(
      grade(
        evidenceOf(
          passage,
          said.flatMap((part) => ayahs(part)),
        ),
        'medium',
      ) as Graded,
      [],
    ).map(({ kind, ayah, source }) => [kind, ayah, source && formatPassage(source)]);
  assert.deepEqual(remarks('114:1-6', '114:1-2', '113:3', '114:3-6'), [['extra', 2, '113:3']]);
  assert.deepEqual(remarks('112:1-4', '112:1', '112:3', '112:2', '112:4'), [
    ['outOfOrder', 2, undefined],
    ['outOfOrder', 3, undefined],
  ]);
});
