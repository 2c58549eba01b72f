import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { needs } from '../../test/support/needs';
import { readSource, translationPack } from '../../test/support/packs';
import { ayahAt, ayahIndex, TOTAL_AYAHS } from '../quran';
import { measurer } from './measure';
import { SOURCES } from './sources';

const MARKAZI = 'markazi-text/500Medium/MarkaziText_500Medium';

describe('translations', needs('fixtures'), () => {
  for (const [id, source, font] of [
    ['en-rwwad', SOURCES.english, MARKAZI],
    ['id-affairs', SOURCES.indonesian, MARKAZI],
    ['ur-junagarhi', SOURCES.urdu, 'noto-nastaliq-urdu/500Medium/NotoNastaliqUrdu_500Medium'],
  ] as const) {
    test(`${id} is its source unchanged, names its version, and can be set in its typeface`, async () => {
      const translation = await translationPack(id);
      const [comment, body] = `${await readSource(source)}`.split('-->');
      const written = Array.from({ length: TOTAL_AYAHS }, (_, index) => {
        const { text, notes } = translation.meaningOf(ayahAt(index));
        return [`# ${index + 1}`, text, ...notes.map((note) => `[^${note.number}]: ${note.text}`)];
      }).flat();
      assert.deepEqual(written, body.replaceAll('\\', '').split('\n').filter(Boolean));
      assert.ok(translation.credit.includes(/(?<=\()v.*(?=\))|Tanzil\.net/.exec(comment)[0]));

      const measure = await measurer(readFileSync(require.resolve(`@expo-google-fonts/${font}.ttf`)));
      const lacking = [...new Set(body.match(/[\p{L}\p{M}]/gu))].filter((c) => {
        try {
          measure(c);
        } catch {
          return true;
        }
      });
      // The system's own font draws the high hamza.
      assert.deepEqual(lacking, id === 'ur-junagarhi' ? ['\u0674'] : []);
    });
  }

  test('are searched by their words, whatever the case, accents, order or keyboard', async () => {
    const [english, indonesian, urdu] = await Promise.all(
      ['en-rwwad', 'id-affairs', 'ur-junagarhi'].map(translationPack),
    );
    assert.deepEqual(english.search('LURKING whisper'), [ayahIndex(114, 4)]);
    assert.deepEqual(english.search('whisperer, lurking'), [ayahIndex(114, 4)]);
    assert.equal(english.search('alif lam mim')[0], ayahIndex(2, 1));
    assert.equal(english.search('Lord of mankind')[0], ayahIndex(114, 1));
    assert.ok(indonesian.search('sabar').includes(ayahIndex(3, 200)), 'bersabarlah');
    assert.deepEqual(indonesian.search('al-quran'), indonesian.search("Al Qur'an"));
    // The source writes راه with Arabic's ه.
    assert.ok(urdu.search('سیدھی راہ').includes(ayahIndex(1, 6)));
    for (const nothing of ['', ' ', '.*', '[^1]', 'xylophone', '٢', 'a '.repeat(500) + 'zzz'])
      assert.deepEqual(english.search(nothing), []);
  });
});
