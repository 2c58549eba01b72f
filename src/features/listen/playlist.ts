import { i18n } from '../../i18n';
import { ayahName, pair } from '../../i18n/format';
import { indexOfAyah, passageAt, type AyahRef, type IndexRange, type Mushaf, type Passage } from '../../quran';

/** A playlist as unbroken passages, which is how it is saved. The ayahs are in order. */
export function playlistPassages(ayahs: readonly AyahRef[]): Passage[] {
  const runs: IndexRange[] = [];
  for (const index of ayahs.map(indexOfAyah)) {
    const last = runs.at(-1);
    if (last?.endIndex === index - 1) last.endIndex = index;
    else runs.push({ startIndex: index, endIndex: index });
  }
  return runs.map(passageAt);
}

export const missingMessage = (ayahs: readonly AyahRef[], mushaf: Mushaf) =>
  i18n.t('listen.missing', {
    ayahs: ayahs.map<string>((ayah) => ayahName(ayah, mushaf)).reduce((names, name) => pair(names, name)),
  });
