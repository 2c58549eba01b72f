import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { SURAHS } from '../quran';
import { LANGUAGES, WRITING, type Language } from './languages';
import { AREAS, stringsIn } from './strings';

const PLURAL = /_(zero|one|two|few|many|other)$/;
/** Arabic and Urdu cite an ayah by its surah's name alone. */
const OPTIONAL_PLACEHOLDERS = ['surahNumber'];
const STAYS_IN_LATIN = /\{\{\w+\}\}|tanzil\.net|quran\.com|CSV/g;

function flatten(strings: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const entries = (language: Language) => flatten(stringsIn(language));
const english = new Map(entries('en'));
const placeholders = (text: string) => [...new Set(text.match(/(?<=\{\{).*?(?=\}\})/g))].sort();
const keysWith = (language: Language, pattern: RegExp) =>
  entries(language).flatMap(([key, text]) => (pattern.test(text.replace(STAYS_IN_LATIN, '')) ? [key] : []));

test('no two areas hold the same group', () => {
  const groups = AREAS.flatMap((area) => Object.keys(area.en));
  assert.deepEqual(groups, [...new Set(groups)]);
});

for (const language of LANGUAGES) {
  describe(`strings in ${language}`, () => {
    test('have every key, with each plural form that the language needs', () => {
      const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
      const wanted = [...english.keys()].flatMap((key) =>
        PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
      );
      assert.deepEqual(new Set(new Map(entries(language)).keys()), new Set(wanted));
    });

    test('have the placeholders of the English, but for a small number that is said in words', () => {
      for (const [key, text] of entries(language)) {
        const offered = placeholders(english.get(key.replace(PLURAL, '_other')));
        const used = placeholders(text);
        const mayOmit = /_(zero|one|two)$/.test(key) ? offered : OPTIONAL_PLACEHOLDERS;
        assert.ok(text.trim(), `${key} is empty`);
        assert.deepEqual(
          used,
          offered.filter((name) => used.includes(name) || !mayOmit.includes(name)),
          key,
        );
      }
    });
  });
}

test('Arabic and Urdu each keep to their own letters, digits and signs', () => {
  assert.deepEqual(keysWith('ar', /[A-Za-z0-9۰-۹یکہ۔·?,]/), []);
  assert.deepEqual(keysWith('ur', /[A-Za-z0-9٠-٩يكهى·?,]/), []);
});

test('no Indonesian sentence is left in English', () => {
  const same = entries('id').filter(([key, text]) => text === english.get(key));
  assert.deepEqual(
    same.filter(([, text]) => /[a-z]{2} [a-z]{2}/.test(text)),
    [],
  );
});

test('the typefaces have every letter and digit that is set in them', async () => {
  const harfbuzz = await import('harfbuzzjs');
  const lacking = (file: string, ...languages: Language[]) => {
    const bytes = new Uint8Array(readFileSync(require.resolve(`@expo-google-fonts/${file}.ttf`)));
    const has = new Set(new harfbuzz.Face(new harfbuzz.Blob(bytes.buffer)).collectUnicodes());
    const text = languages.flatMap((language) => [Object.values(WRITING[language]), entries(language)]);
    const used = new Set([text, SURAHS.map(({ nameArabic }) => nameArabic)].join().match(/[\p{L}\p{M}\p{N}٪٫٬،؟۔]/gu));
    return [...used].filter((character) => !has.has(character.codePointAt(0)));
  };
  assert.deepEqual(lacking('ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular', ...LANGUAGES), []);
  assert.deepEqual(lacking('markazi-text/500Medium/MarkaziText_500Medium', ...LANGUAGES), []);
  assert.deepEqual(lacking('noto-nastaliq-urdu/500Medium/NotoNastaliqUrdu_500Medium', 'ur'), []);
});
