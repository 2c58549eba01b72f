import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { nameProblem, parseNameList, searchProfiles } from '..';

const NAMES = ['Ahmad Khan', 'Maryam Ali', 'Yusuf Patel'];
const namesIn = (pasted: string) => parseNameList(pasted, []).names;

describe('a pasted list gives the same names', () => {
  for (const [form, pasted] of Object.entries({
    'one to a line': 'Ahmad Khan\nMaryam Ali\nYusuf Patel',
    'with Windows line ends, blank lines and stray spaces':
      '\ufeff Ahmad  Khan \r\n\r\nMaryam\u00a0Ali\t\r\nYusuf Patel\r\n',
    'between commas': 'Ahmad Khan, Maryam Ali،Yusuf Patel,',
    'with a comma after each line': 'Ahmad Khan,\nMaryam Ali,\nYusuf Patel',
    'under a heading': 'Student Name\nAhmad Khan\nMaryam Ali\nYusuf Patel',
    'numbered in three ways': '1. Ahmad Khan\n2)Maryam Ali\n(3) - Yusuf Patel',
    'numbered in Arabic and Urdu digits': '\u200f١- Ahmad Khan\n۲۔ Maryam Ali\n٣ Yusuf Patel',
    'numbered in key caps': '9️⃣ Ahmad Khan\n🔟 Maryam Ali\n1️⃣1️⃣ Yusuf Patel',
    'numbered by a word processor': '1.\tAhmad Khan\n2.\tMaryam Ali\n3.\tYusuf Patel',
    'with bullets': 'Saturday class:\n• Ahmad Khan\n- Maryam Ali\n* Yusuf Patel',
    'as a WhatsApp sign-up':
      'Assalamu alaikum, add your name\n\n*Hifz 2027*\n1. Ahmad Khan ✅\n2. \u2060*Maryam Ali* 🌹\n3. \u2060Yusuf Patel +44 7700 900123\n4.\n5. \nJazakumullah',
    'as several copied messages':
      '[06/01/2027, 21:04:11] Umm Ahmad: Ahmad Khan\n[6/1, 9:05 pm] +44 7700 900123: Maryam Ali\nYusuf Patel',
    "as a group's members": 'Ahmad Khan, Maryam Ali, +44 7700 900123, Yusuf Patel',
    "as a spreadsheet's row": 'Ahmad Khan\tMaryam Ali\tYusuf Patel\n',
    'as cells with a title and headings':
      'Class 3\t\t\t\n\t\t\t\nNo.\tFather\'s name\tName\tPhone\n1\tBilal Khan\tAhmad Khan\t0300 1234567\n2\tAli Noor\t"Maryam\nAli"\t\n3\tIsa Patel\tYusuf Patel\t\nTotal\t\t\t3',
    'as cells with no headings': '1\tM\tAhmad Khan\tLeeds\n2\tF\tMaryam Ali\tYork\n3\tM\tYusuf Patel\tHull',
    'as first names and surnames': 'Ahmad\tKhan\t9\nMaryam\tAli\t10\nYusuf\tPatel\t9',
    'as surnames and first names under headings': 'Surname\tFirst name\nKhan\tAhmad\nAli\tMaryam\nPatel\tYusuf',
    'under Indonesian headings':
      'No\tKelas\tNama Santri\n1\tTahfiz A\tAhmad Khan\n2\tTahfiz B\tMaryam Ali\n3\tTahfiz C\tYusuf Patel',
    'under Arabic headings': 'م\tاسم الطالبة\n١\tAhmad Khan\n٢\tMaryam Ali\n٣\tYusuf Patel',
    'under Urdu headings': 'ولدیت\tطالب علم کا نام\nبلال\tAhmad Khan\nعلی\tMaryam Ali\nعیسیٰ\tYusuf Patel',
    'as the text of a CSV file': 'id;name;email\n1;"Ahmad Khan";a@example.org\n2;Maryam Ali;\n3;Yusuf Patel;',
  })) {
    test(form, () => assert.deepEqual(namesIn(pasted), NAMES));
  }
});

test('a name keeps its own marks', () => {
  const names = ['‘Umar', "Asma'", 'Ali (B)', 'Ali 2', 'M. Rizki S.', 'Abd al-Rahman', 'عبدُ الله', 'علی‌رضا'];
  assert.deepEqual(namesIn(names.join('\n')), names);
  assert.deepEqual(namesIn('Khan, Ahmad\nAli, Maryam'), ['Khan, Ahmad', 'Ali, Maryam']);
});

test('what is left out is named, with the reason', () => {
  assert.deepEqual(parseNameList(`Names\n1. Ali\n2. ALI\n3. zoe\u0308\nHuda\n4. ${'x'.repeat(41)}`, ['Zoë']), {
    names: ['Ali', 'Huda'],
    skipped: [
      { text: 'Names', reason: 'notName' },
      { text: 'ALI', reason: 'repeated' },
      { text: 'zoë', reason: 'taken' },
      { text: 'x'.repeat(41), reason: 'long' },
    ],
  });
});

test('whatever is pasted, every name that comes of it can be added', () => {
  const piece = fc.oneof(
    fc.constantFrom('\n', '\t', ',', '"', '1. ', 'Name', 'Ali', ' ', '*', '0300 1234567'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const property = fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) => {
    const { names } = parseNameList(pieces.join(''), ['ali']);
    for (const [i, name] of names.entries()) assert.equal(nameProblem(name, ['ali', ...names.slice(0, i)]), null);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('search minds neither case, accents, vowel marks, spaces nor the order of words', () => {
  const profiles = ['Zoë Khan', 'أَحْمَد علي', 'عبد الله', '🌙'].map((name) => ({ name }));
  const found = (typed: string) => searchProfiles(profiles, typed).map(({ name }) => name);
  assert.deepEqual(['KHAN zoe', 'احمد علی', 'عبدالله', '🌙', 'x'].map(found), [
    ...profiles.map(({ name }) => [name]),
    [],
  ]);
  assert.equal(found(' ').length, 4);
});
