import { styleText } from 'node:util';
import type { JudgedMark, Mode } from '../grading';
import {
  ayahWords,
  countAyahs,
  differenceBetween,
  formatPassage,
  getSurah,
  MAX_PASSAGE_AYAHS,
  passageAyahs,
  sameAyah,
  surahsOf,
  type AyahRef,
} from '../quran';
import type { Checked } from './outcome';

// Brackets as well as colours, since many terminals and all files have none.
const STYLES = {
  wrong: { open: '[', close: ']', colour: ['red', 'bold'] },
  missed: { open: '(', close: ')', colour: ['gray', 'strikethrough'] },
  extra: { open: '{', close: '}', colour: ['red', 'inverse'] },
  ending: { open: '_', close: '_', colour: ['yellow', 'underline'] },
  differs: { open: '*', close: '*', colour: ['bold'] },
} as const;

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);
const numbered = ({ surah, ayah }: AyahRef) => `${surah}:${ayah}`;
const kindOf = ({ type, endingWrong }: JudgedMark) => (endingWrong ? 'ending' : type);

function textOf({ type, heard, surah, ayah, wordIndex }: JudgedMark): string {
  return (type === 'extra' ? heard : ayahWords(surah, ayah)[wordIndex - 1]) ?? '';
}

function marked(kind: keyof typeof STYLES | 'ok', text: string, colour: boolean): string {
  if (kind === 'ok') return text;
  const style = STYLES[kind];
  const bracketed = style.open + text + style.close;
  return colour ? styleText([...style.colour], bracketed) : bracketed;
}

function describe(mark: JudgedMark): string {
  const { type, wordIndex, heard } = mark;
  const place = type !== 'extra' ? `word ${wordIndex}` : wordIndex > 0 ? `after word ${wordIndex}` : 'at the start';
  const kind = capitalised(kindOf(mark) === 'ok' ? 'corrected' : kindOf(mark)).padEnd(10);
  return `${kind}${numbered(mark)} ${place}: ${textOf(mark)}${type === 'wrong' && heard ? `  heard: ${heard}` : ''}`;
}

function describeDrift(from: AyahRef, into: AyahRef, colour: boolean): string {
  const [, differs] = differenceBetween(from, into);
  const words = ayahWords(into.surah, into.ayah).map((word, i) => marked(differs[i] ? 'differs' : 'ok', word, colour));
  const name = `${getSurah(into.surah).nameTranslit} ${numbered(into)}`;
  return `In ${numbered(from)}, the wording is that of ${name}:\n     ${words.join(' ')}`;
}

function notes({ passage, otherPassage, stoppedEarly, drifts, alsoFits }: Checked, colour: boolean): string[] {
  if (otherPassage) return ['This does not sound like that passage. Check the surah and the ayahs.'];
  return [
    ...drifts.map(({ from, into }) => describeDrift(from, into, colour)),
    stoppedEarly && 'The recording ends before the passage does.',
    alsoFits?.length && `It could also begin at ${alsoFits.map(numbered).join(', ')}. If so, name the passage.`,
    alsoFits && countAyahs(passage) === MAX_PASSAGE_AYAHS && `Only the first ${MAX_PASSAGE_AYAHS} ayahs are graded.`,
  ].filter((note) => typeof note === 'string');
}

function summary({ marks, score, clarityLevel }: Checked, mode: Mode, colour: boolean): string {
  const counted = (kind: keyof typeof STYLES) => {
    const count = marks.filter((mark) => kindOf(mark) === kind).length;
    return count > 0 ? [`${count} ${marked(kind, kind, colour)}`] : [];
  };
  const mistakes = (['wrong', 'missed', 'extra'] as const).flatMap(counted).join(', ') || 'no mistakes';
  return [
    `Score ${score}%: ${mistakes}.`,
    ...counted('ending').map((endings) => `Not scored: ${endings}.`),
    `Clarity: ${capitalised(clarityLevel)}. Mode: ${capitalised(mode)}.`,
  ].join(' ');
}

/** The marked passage, each mistake and the score, for a person to read. */
export function report(checked: Checked, mode: Mode, colour: boolean): string {
  const { passage, marks } = checked;
  const names = surahsOf(passage).map((surah) => getSurah(surah).nameTranslit);
  const ayahs = passageAyahs(passage).map((ayah) => {
    const words = marks
      .filter((mark) => sameAyah(mark, ayah))
      .map((mark) => marked(kindOf(mark), textOf(mark), colour));
    return `${names.length > 1 ? numbered(ayah).padStart(7) : `${ayah.ayah}`.padStart(3)}  ${words.join(' ')}`;
  });
  return [
    [`${names.join(', ')} ${formatPassage(passage)}`],
    ayahs,
    checked.otherPassage ? [] : marks.filter((mark) => kindOf(mark) !== 'ok' || mark.corrected).map(describe),
    notes(checked, colour),
    [summary(checked, mode, colour)],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
