import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseNumber } from '../quran';
import { i18n } from '.';
import { chooseLanguage, LANGUAGES } from './languages';
import { inDigitsOf, numberIn } from './numbers';

test("the setting wins, then the first of the device's languages that the app speaks, then English", () => {
  assert.equal(chooseLanguage('ur', ['ar']), 'ur');
  assert.equal(chooseLanguage('system', ['pa', null, 'ur', 'en']), 'ur');
  assert.equal(chooseLanguage('system', ['in']), 'id');
  assert.equal(chooseLanguage('system', ['fr']), 'en');
});

test('Arabic counts in its six forms', () => {
  const ayahs = (count: number) => i18n.t('units.ayahs', { count, lng: 'ar' }).replace('\u00a0', ' ');
  assert.deepEqual([0, 1, 2, 7, 11, 100, 103].map(ayahs), [
    '٠ آية',
    'آية واحدة',
    'آيتان',
    '٧ آيات',
    '١١ آية',
    '١٠٠ آية',
    '١٠٣ آيات',
  ]);
});

test("a number in a string takes the language's digits and separators, and text is left as it is", () => {
  const sizes = LANGUAGES.map((lng) => i18n.t('units.megabytes', { value: 1234.5, lng }));
  assert.deepEqual(sizes, ['1,234.5 MB', '١٬٢٣٤٫٥ ميغابايت', '۱٬۲۳۴٫۵ ایم بی', '1.234,5 MB']);
  assert.equal(i18n.t('units.pair', { first: '<b>1</b>', second: '{{first}}', lng: 'en' }), '<b>1</b> · {{first}}');
});

test("a date in the phone's digits is respelt in the language's", () => {
  assert.equal(inDigitsOf('ur', '٦ جنوری 2027'), '۶ جنوری ۲۰۲۷');
  assert.equal(inDigitsOf('en', '۶ Jan ٢٠٢٧'), '6 Jan 2027');
});

test('numbers are written as ICU writes them, and those that a field can hold are read back', () => {
  const icu = { en: 'en', ar: 'ar-u-nu-arab', ur: 'ur-u-nu-arabext', id: 'id' };
  const property = fc.property(fc.constantFrom(...LANGUAGES), fc.nat(10_000_000), (language, tenths) => {
    assert.equal(numberIn(language, tenths / 10), (tenths / 10).toLocaleString(icu[language]));
    assert.equal(parseNumber(numberIn(language, tenths % 1000)), tenths % 1000);
  });
  fc.assert(property, { seed: 1 });
});
