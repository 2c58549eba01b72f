import { styleText } from 'node:util';
import type { Grade, Graded, JudgedMark, Mode } from '../grading/types';
import { ayahWords, formatPassage, getSurah, passageAyahs, sameAyah, surahsOf } from '../quran';

export const UNCLEAR_MESSAGE = "We couldn't hear you clearly. Try a quiet room.";

// Brackets as well as colours, since many terminals and all files have none.
const STYLES = {
  wrong: { open: '[', close: ']', colour: ['red', 'bold'] },
  missed: { open: '(', close: ')', colour: ['gray', 'strikethrough'] },
  extra: { open: '{', close: '}', colour: ['red', 'inverse'] },
} as const;

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

function textOf({ type, heard, surah, ayah, wordIndex }: JudgedMark): string {
  return (type === 'extra' ? heard : ayahWords(surah, ayah)[wordIndex - 1]) ?? '';
}

function marked(type: JudgedMark['type'], text: string, colour: boolean): string {
  if (type === 'ok') return text;
  const style = STYLES[type];
  const bracketed = style.open + text + style.close;
  return colour ? styleText([...style.colour], bracketed) : bracketed;
}

function describe(mark: JudgedMark): string {
  const { type, surah, ayah, wordIndex, heard } = mark;
  const place = type !== 'extra' ? `word ${wordIndex}` : wordIndex > 0 ? `after word ${wordIndex}` : 'at the start';
  const kind = capitalised(mark.corrected && type === 'ok' ? 'corrected' : type).padEnd(10);
  return `${kind}${surah}:${ayah} ${place}: ${textOf(mark)}${type === 'wrong' && heard ? `  heard: ${heard}` : ''}`;
}

function notes({ otherPassage, stoppedEarly, drifts }: Graded): string[] {
  if (otherPassage) return ['This does not sound like that passage. Check the surah and the ayahs.'];
  return [
    ...drifts.map(
      ({ from, into }) => `In ${from.surah}:${from.ayah}, the wording is that of ${into.surah}:${into.ayah}.`,
    ),
    ...(stoppedEarly ? ['The recording ends before the passage does.'] : []),
  ];
}

/** The marked passage, each mistake and the score, for a person to read. */
export function report(grade: Grade, mode: Mode, colour: boolean): string {
  if (grade.status === 'unclear') return UNCLEAR_MESSAGE;
  const { passage, marks, score, clarityLevel } = grade;
  const crosses = passage.start.surah !== passage.end.surah;
  const ayahs = passageAyahs(passage).map((ayah) => {
    const words = marks.filter((mark) => sameAyah(mark, ayah)).map((mark) => marked(mark.type, textOf(mark), colour));
    return `${crosses ? `${ayah.surah}:${ayah.ayah}`.padStart(7) : `${ayah.ayah}`.padStart(3)}  ${words.join(' ')}`;
  });
  const counts = (['wrong', 'missed', 'extra'] as const).flatMap((type) => {
    const count = marks.filter((mark) => mark.type === type).length;
    return count > 0 ? [`${count} ${marked(type, type, colour)}`] : [];
  });
  return [
    [
      `${surahsOf(passage)
        .map((surah) => getSurah(surah).nameTranslit)
        .join(', ')} ${formatPassage(passage)}`,
    ],
    ayahs,
    grade.otherPassage ? [] : marks.filter((mark) => mark.type !== 'ok' || mark.corrected).map(describe),
    notes(grade),
    [
      `Score ${score}%: ${counts.join(', ') || 'no mistakes'}. Clarity: ${capitalised(clarityLevel)}. Mode: ${capitalised(mode)}.`,
    ],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
