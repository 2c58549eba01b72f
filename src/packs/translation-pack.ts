import { PACK_FORMAT, type TranslationHead } from '../media/pack-file';
import { searchWords, TOTAL_AYAHS, type AyahIndex, type Meaning } from '../quran';
import type { PackFiles } from './zip';

const FOOTNOTE = /^\[\^(\d+)\]: (.*)$/;

function readMeaning(section: string): Meaning {
  // Markdown's escapes are no part of the translation.
  const lines = section
    .replace(/\\([[\]`])/g, '$1')
    .split('\n')
    .filter(Boolean);
  const notes = lines.flatMap((line) => {
    const [, number, text] = FOOTNOTE.exec(line) ?? [];
    return text === undefined ? [] : { number: Number(number), text };
  });
  return { text: lines.filter((line) => !FOOTNOTE.test(line)).join('\n'), notes };
}

/** The vocabulary on one line, then a line for each of its words, with the indexes of the ayahs that hold it. */
function searchIndex(meanings: Meaning[]): string[] {
  const ayahsWith = new Map<string, AyahIndex[]>();
  meanings.forEach(({ text }, index) => {
    for (const word of new Set(searchWords(text))) {
      if (!ayahsWith.get(word)?.push(index)) ayahsWith.set(word, [index]);
    }
  });
  return [[...ayahsWith.keys()].join(' '), ...[...ayahsWith.values()].map((ayahs) => ayahs.join())];
}

/** From Markdown that has a comment about its source, then a heading for each ayah of the Quran. */
export function translationFiles(about: Omit<TranslationHead, 'format'>, markdown: string): PackFiles {
  const [comment = '', ...sections] = markdown.split(/^# \d+$/m);
  if (sections.length !== TOTAL_AYAHS) throw new Error(`The source has ${sections.length} ayahs.`);
  const meanings = sections.map(readMeaning);
  return {
    'pack.json': [JSON.stringify({ format: PACK_FORMAT, ...about } satisfies TranslationHead)],
    'meanings.jsonl': meanings.map((meaning) => JSON.stringify(meaning)),
    'index.txt': searchIndex(meanings),
    'SOURCE.txt': [comment.replace(/<!--|-->/g, '').trim()],
  };
}
