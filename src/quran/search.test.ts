import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchSurahs, SURAHS } from '.';

const numbers = (query: string) => searchSurahs(query).map((surah) => surah.number);

test('puts first the surah that people mean', () => {
  const queries = {
    1: ['fateha', 'Al Fatiha', 'alfatihah', 'al-Fātiḥah', 'الفاتحه', 'ٱلۡفَاتِحَةِ', '001'],
    2: ['the cow', 'Cow', 'baqara', 'baqra', 'Bakara', 'سورة البقرة', 'بقر'],
    3: ['aal e imran', 'Ali Imran', 'ال عمران'],
    9: ['tauba', 'Taubah'],
    17: ['bani israil', 'الاسراء'],
    18: ['surah kahf', 'cave', 'الکہف'],
    24: ['noor'],
    36: ['yaseen', 'Ya-Sin', 'yasin', 'Ya Seen', '36', '٣٦', '۳۶', 'يس', 'یٰسٓ', 'Surah 36', '36. Ya-Sin'],
    55: ['rehman', 'al rahman', 'Ar-Rahmaan'],
    56: ['waqiah', 'waqia'],
    93: ['zuha', 'dhuha'],
    108: ['kausar', 'kauthar'],
    114: ['nas', 'an naas', 'mankind'],
  };
  for (const [surah, typed] of Object.entries(queries)) {
    for (const query of typed) assert.equal(numbers(query)[0], Number(surah), query);
  }
});

test('finds every surah by its own number, names and meaning', () => {
  for (const { number, nameArabic, nameTranslit, meaning } of SURAHS) {
    for (const query of [`${number}`, nameArabic, nameTranslit]) assert.equal(numbers(query)[0], number, query);
    assert.ok(numbers(meaning).includes(number), meaning);
  }
});

test('lists all for an empty query and none for nonsense', () => {
  assert.equal(numbers('  ').length, 114);
  for (const query of ['xyzzy', '115', '0', '(.*']) assert.deepEqual(numbers(query), [], query);
});
