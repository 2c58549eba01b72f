import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ayahAt, TOTAL_AYAHS, transliterate } from '.';

for (const [surah, ayah, latin] of [
  [1, 1, 'bismil-lāhir-raḥmānir-raḥīm'],
  [1, 2, 'al-ḥamdu lillāhi rabbil-ʿālamīn'],
  [1, 3, 'ar-raḥmānir-raḥīm'],
  [1, 5, 'iyyāka naʿbudu waʾiyyāka nastaʿīn'],
  [1, 6, 'ihdinaṣ-ṣirāṭal-mustaqīm'],
  [1, 7, 'ṣirāṭal-ladhīna anʿamta ʿalayhim ghayril-maghḍūbi ʿalayhim walaḍ-ḍāllīn'],
  [2, 1, 'alif lām mīm'],
  [2, 5, 'ulāʾika ʿalā hudam mir rabbihim waʾulāʾika humul-mufliḥūn'],
  [19, 1, 'kāf hā yā ʿayn ṣād'],
  [50, 1, 'qāf walqurʾānil-majīd'],
  [55, 64, 'mud·hāmmatān'],
  [109, 4, 'walā ana ʿābidum mā ʿabattum'],
  [112, 2, 'allāhuṣ-ṣamad'],
  [112, 4, 'walam yakul lahū kufuwan aḥad'],
] as const) {
  test(`${surah}:${ayah} is ${latin}`, () => assert.equal(transliterate({ surah, ayah }), latin));
}

test('every ayah is written in words of the scheme’s letters, none of them three times running', () => {
  for (let index = 0; index < TOTAL_AYAHS; index++) {
    const latin = transliterate(ayahAt(index));
    assert.match(latin, /^[abdf-nq-uwyzāīūḥṣḍṭẓʿʾ·]+([ -][abdf-nq-uwyzāīūḥṣḍṭẓʿʾ·]+)*$/);
    assert.doesNotMatch(latin, /(.)\1\1|[aiuāīū]{2}/);
  }
});
