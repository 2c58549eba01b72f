import { styleText } from 'node:util';
import type { JudgedMark, Mode } from '../grading';
import { ayahWords, differenceBetween, formatPassage, getSurah, passageAyahs, surahsOf, type AyahRef } from '../quran';
import type { Checked, CheckedRecording } from './outcome';
import {
  capitalised,
  doubtsAbout,
  kindOf,
  listMistakes,
  listNotes,
  MISTAKE_TYPES,
  NOTE_KINDS,
  numbered,
  type Finding,
} from './summary';

// Brackets as well as colours, since many terminals and all files have none.
const STYLES = {
  wrong: { open: '[', close: ']', colour: ['red', 'bold'] },
  missed: { open: '(', close: ')', colour: ['gray', 'strikethrough'] },
  extra: { open: '{', close: '}', colour: ['red', 'inverse'] },
  ending: { open: '_', close: '_', colour: ['yellow', 'underline'] },
  vowel: { open: '~', close: '~', colour: ['yellow', 'underline'] },
  unsure: { open: '?', close: '?', colour: ['yellow'] },
  differs: { open: '*', close: '*', colour: ['bold'] },
} as const;

function textOf({ type, heard, surah, ayah, wordIndex }: JudgedMark): string {
  return (type === 'extra' ? heard : ayahWords(surah, ayah)[wordIndex - 1]) ?? '';
}

function marked(kind: keyof typeof STYLES | 'ok', text: string, colour: boolean): string {
  if (kind === 'ok') return text;
  const style = STYLES[kind];
  const bracketed = style.open + text + style.close;
  return colour ? styleText([...style.colour], bracketed) : bracketed;
}

function describe({ mark, kind, place, isOneWord, heard }: Finding): string {
  const words = isOneWord ? textOf(mark) + (heard ? `  heard: ${heard}` : '') : heard;
  return `${kind.padEnd(9)} ${place}${words ? `: ${words}` : ''}`;
}

function describeDrift(from: AyahRef, into: AyahRef, colour: boolean): string {
  const [, differs] = differenceBetween(from, into);
  const words = ayahWords(into.surah, into.ayah).map((word, i) => marked(differs[i] ? 'differs' : 'ok', word, colour));
  const name = `${getSurah(into.surah).nameTranslit} ${numbered(into)}`;
  return `In ${numbered(from)}, the wording is that of ${name}:\n     ${words.join(' ')}`;
}

function summary(checked: Checked, mode: Mode, colour: boolean): string {
  const { score, clarityLevel } = checked;
  const findings = [...listMistakes(checked), ...listNotes(checked)];
  const counted = (kind: keyof typeof STYLES) => {
    const count = findings.filter(({ mark }) => kindOf(mark) === kind).length;
    return count > 0 ? [`${count} ${marked(kind, kind, colour)}`] : [];
  };
  const notScored = NOTE_KINDS.flatMap(counted).join(', ');
  return [
    `Score ${score}%: ${MISTAKE_TYPES.flatMap(counted).join(', ') || 'no mistakes'}.`,
    ...(notScored ? [`Not scored: ${notScored}.`] : []),
    `Clarity: ${capitalised(clarityLevel)}. Mode: ${capitalised(mode)}.`,
  ].join(' ');
}

/** The marked passage, each mistake and the score, for a person to read. */
export function report(checked: Checked, mode: Mode, colour: boolean): string {
  const { passage, marks } = checked;
  const names = surahsOf(passage).map((surah) => getSurah(surah).nameTranslit);
  const wordsByAyah = new Map(passageAyahs(passage).map((ayah): [string, string[]] => [numbered(ayah), []]));
  for (const mark of marks) wordsByAyah.get(numbered(mark))?.push(marked(kindOf(mark), textOf(mark), colour));
  const ayahs = passageAyahs(passage).map((ayah) => {
    const words = wordsByAyah.get(numbered(ayah))!;
    return `${names.length > 1 ? numbered(ayah).padStart(7) : `${ayah.ayah}`.padStart(3)}  ${words.join(' ')}`;
  });
  const drifts = checked.drifts.map(({ from, into }) => describeDrift(from, into, colour));
  return [
    [`${names.join(', ')} ${formatPassage(passage)}`],
    ayahs,
    checked.otherPassage ? [] : [...listMistakes(checked), ...listNotes(checked)].map(describe),
    [...(checked.otherPassage ? [] : drifts), ...doubtsAbout(checked)],
    [summary(checked, mode, colour)],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** A report of each passage in the recording, and their total if there are several. */
export function reportAll({ parts, score }: CheckedRecording, mode: Mode, colour: boolean): string {
  const total = parts.length > 1 ? [`All ${parts.length} passages: ${score}%.`] : [];
  return [...parts.map((part) => report(part, mode, colour)), ...total].join('\n\n');
}
