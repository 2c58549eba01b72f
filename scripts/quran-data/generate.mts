// Regenerates src/quran/data and the mushaf font from the pinned packages.
import { copyFileSync, writeFileSync } from 'node:fs';
import { HizbQuarterList } from 'quran-meta/hafs';
import { at } from '../../src/quran/at';
import { splitWords } from '../../src/quran/words';
import { alignEveryday } from './everyday.mjs';
import { buildLayout } from './layout.mjs';
import { everydayTexts, fontFile, mushafTexts } from './sources.mjs';
import { surahs } from './surahs.mjs';

/** One item a line, so that a change to the data can be read in a diff. */
const list = (items: readonly unknown[]) => `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
const write = (name: string, json: string) => writeFileSync(`src/quran/data/${name}.json`, `${json}\n`);

const everyday = mushafTexts.map((text, index) => alignEveryday(splitWords(text), at(everydayTexts, index)).join('|'));
const { spaceWidth, pages } = buildLayout();

write('text', list(mushafTexts));
write('everyday', list(everyday));
write('surahs', list(surahs));
write('hizb-quarters', JSON.stringify(HizbQuarterList.slice(1, -1).map((ayahId) => ayahId - 1)));
write('layout', `{"spaceWidth":${spaceWidth},"pages":${list(pages)}}`);
copyFileSync(fontFile, 'assets/fonts/uthmanic-hafs-v22.ttf');
